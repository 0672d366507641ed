import type { Membership } from "@hailstep/domain";
import { readStanding } from "../core";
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
      const ids = found.data() as Membership;
      await db.runTransaction(async (transaction) => {
        const held = await readStanding(db, ids, transaction);
        const { membership, workspace } = held;
        // A former member's work stays under the name that they had then.
        if (!membership?.active || !workspace) return;
        await saveMemberships(transaction, { db, workspace }, [membership]);
      });
    }
  },
};
