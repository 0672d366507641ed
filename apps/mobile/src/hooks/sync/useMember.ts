import { isAdmin } from "@hailstep/domain";
import type { Role } from "@hailstep/domain";
import { useSession } from "../../stores";

type Member = {
  userId: string;
  workspaceId: string;
  workspaceName: string;
  role: Role;
  isAdmin: boolean;
};

/** The signed-in user in the open workspace. */
export function useMember(): Member {
  const { user, workspaces, workspaceId } = useSession();
  const workspace = workspaces.find(({ id }) => id === workspaceId);
  if (!user || !workspace) throw new Error("No workspace is open");
  return {
    userId: user.id,
    workspaceId: workspace.id,
    workspaceName: workspace.name,
    role: workspace.role,
    isAdmin: isAdmin(workspace),
  };
}
