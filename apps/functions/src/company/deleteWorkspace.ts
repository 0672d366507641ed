import { isTypedName } from "@hailstep/domain";
import { Refusal } from "../core";
import type { Handler } from "../core";
import { stageActivity } from "./Activity";
import { asOwner } from "./Owned";
import { stageDeletedAt } from "./TeamAccess";

export const deleteWorkspace: Handler<"deleteWorkspace"> = (
  { typedName },
  context,
) =>
  asOwner(context, async (transaction, workspace) => {
    if (!isTypedName(typedName, workspace.name)) {
      throw new Refusal("typed_wrong");
    }
    const deletedAt = context.now().toISOString();
    await stageDeletedAt(transaction, context, workspace, deletedAt);
    stageActivity(transaction, context, { kind: "deleted" });
    return {};
  });
