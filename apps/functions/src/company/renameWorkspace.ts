import { workspaceRef } from "../core";
import type { Handler } from "../core";
import { stageActivity } from "./Activity";
import { asOwner } from "./Owned";

export const renameWorkspace: Handler<"renameWorkspace"> = (
  { workspaceId, name },
  context,
) =>
  asOwner(context, async (transaction, workspace) => {
    if (name === workspace.name) return {};
    transaction.update(workspaceRef(context.db, workspaceId), { name });
    stageActivity(transaction, context, { kind: "renamed", to: name });
    return {};
  });
