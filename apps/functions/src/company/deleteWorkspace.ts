import { isTypedName } from "@hailstep/domain";
import { Refusal, workspaceRef } from "../core";
import type { Handler } from "../core";
import { stageActivity } from "./Activity";
import { asOwner } from "./Owned";

/** The rules, calls and phones all go by `deletedAt`, so it shuts everyone out. */
export const deleteWorkspace: Handler<"deleteWorkspace"> = (
  { workspaceId, typedName },
  context,
) =>
  asOwner(context, async (transaction, { name }) => {
    if (!isTypedName(typedName, name)) throw new Refusal("typed_wrong");
    const deletedAt = context.now().toISOString();
    transaction.update(workspaceRef(context.db, workspaceId), { deletedAt });
    stageActivity(transaction, context, { kind: "deleted" });
    return {};
  });
