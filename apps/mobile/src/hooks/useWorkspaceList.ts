import type { WorkspaceSummary } from "@hailstep/domain";
import { useQuery } from "@tanstack/react-query";
import type { UseQueryResult } from "@tanstack/react-query";
import { unionBy } from "es-toolkit";
import { callServer } from "../lib/firebase/Calls";
import { useSession } from "../stores";
import { useServices } from "./useServices";

/** The user's workspaces: as last listed at once, then as the server has them. */
export function useWorkspaceList(): UseQueryResult<WorkspaceSummary[]> {
  const { firebase } = useServices();
  const { user, workspaces: known } = useSession();
  return useQuery({
    queryKey: ["listWorkspaces", user?.id],
    gcTime: 0,
    initialData: known.length > 0 ? known : undefined,
    async queryFn() {
      const { workspaces } = await callServer(firebase, "listWorkspaces", {});
      useSession.setState((held) => {
        if (held.user?.id !== user?.id) return {};
        // The open one is left only once its own Membership says so.
        const open = held.workspaces.filter(
          ({ id }) => id === held.workspaceId,
        );
        return { workspaces: unionBy(workspaces, open, ({ id }) => id) };
      });
      return workspaces;
    },
  });
}
