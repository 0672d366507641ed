import type { Membership, Workspace } from "@hailstep/domain";
import { workspaceRef } from "../core";
import type { Trigger } from "../core";
import { membershipsOf, saveMemberships } from "./Memberships";

/** Shows a user's new name to each of their teams. */
export const copyName: Trigger = {
  name: "copyName",
  document: "users/{userId}",
  async run({ before, after }, { db }) {
    const name: unknown = after.get("displayName");
    if (!name || name === before.get("displayName")) return;

    for (const found of (await membershipsOf(db, after.id).get()).docs) {
      await db.runTransaction(async (transaction) => {
        const home = workspaceRef(db, found.get("workspaceId"));
        const held = await transaction.getAll(found.ref, home);
        const membership = held[0]?.data() as Membership | undefined;
        const workspace = held[1]?.data() as Workspace | undefined;
        // A former member's work stays under the name that they had then.
        if (!membership?.active || !workspace) return;
        await saveMemberships(transaction, { db, workspace }, [membership]);
      });
    }
  },
};
