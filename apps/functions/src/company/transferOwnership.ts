import type { Membership } from "@hailstep/domain";
import { Refusal, membershipRef, workspaceRef } from "../core";
import type { Handler } from "../core";
import { saveMemberships } from "../team/Memberships";
import { stageActivity } from "./Activity";
import { asOwner } from "./Owned";

export const transferOwnership: Handler<"transferOwnership"> = (
  { workspaceId, userId },
  context,
) => {
  const { db } = context;
  return asOwner(context, async (transaction) => {
    const held = await transaction.getAll(
      membershipRef(db, workspaceId, context.userId),
      membershipRef(db, workspaceId, userId),
    );
    const [owner, heir] = held.map((m) => m.data() as Membership | undefined);
    if (!owner || !heir?.active || heir.role !== "admin") {
      throw new Refusal("heir_not_admin");
    }
    await saveMemberships(transaction, context, [
      { ...owner, role: "admin" },
      { ...heir, role: "owner" },
    ]);
    transaction.update(workspaceRef(db, workspaceId), { ownerId: userId });
    stageActivity(transaction, context, { kind: "transferred", userId });
    return {};
  });
};
