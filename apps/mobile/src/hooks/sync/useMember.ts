import { isAdmin } from "@hailstep/domain";
import type { Role } from "@hailstep/domain";
import { useMemo } from "react";
import type { Standing } from "../../lib/sync/Model";
import { useReplicaState } from "./useReplica";

type Member = Standing & {
  userId: string;
  workspaceId: string;
  workspaceName: string;
  role: Role;
  isAdmin: boolean;
};

/** The signed-in user in the open workspace. */
export function useMember(): Member {
  const { membership, workspace } = useReplicaState(({ standing }) => standing);
  return useMemo(
    () => ({
      membership,
      workspace,
      userId: membership.userId,
      workspaceId: workspace.id,
      workspaceName: workspace.name,
      role: membership.role,
      isAdmin: isAdmin(membership),
    }),
    [membership, workspace],
  );
}
