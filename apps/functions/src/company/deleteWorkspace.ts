import { isTypedName } from "@hailstep/domain";
import { Refusal, tableRef, workspaceRef } from "../core";
import type { Handler } from "../core";
import { stageActivity } from "./Activity";
import { asOwner } from "./Owned";

/**
 * The rules look only at Memberships, so this shuts everyone out at once. The
 * `teammates` rows stay as they are, and remember who was active.
 */
export const deleteWorkspace: Handler<"deleteWorkspace"> = (
  { workspaceId, typedName },
  context,
) =>
  asOwner(context, async (transaction, { name }) => {
    const { db, now } = context;
    if (!isTypedName(typedName, name)) throw new Refusal("typed_wrong");
    const members = tableRef(db, workspaceId, "memberships");
    for (const { ref } of (await transaction.get(members)).docs) {
      transaction.update(ref, { active: false });
    }
    const deletedAt = now().toISOString();
    transaction.update(workspaceRef(db, workspaceId), { deletedAt });
    stageActivity(transaction, context, { kind: "deleted" });
    return {};
  });
