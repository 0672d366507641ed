import { withRole } from "@hailstep/domain";
import { stageActivity } from "../company/Activity";
import type { Handler } from "../core";
import { refuseWhilePaused } from "../core";
import { alterable, asAdmin } from "./AsAdmin";
import { openInvitesFrom, stageRevoked } from "./Invites";
import { saveMemberships } from "./Memberships";

export const changeRole: Handler<"changeRole"> = async (
  { userId, role },
  context,
) => {
  refuseWhilePaused(context.workspace);
  await asAdmin(context, [userId], async (transaction, [held]) => {
    const member = alterable(held);
    if (member.role === role) return;
    const invites = await openInvitesFrom(transaction, context, userId);
    await saveMemberships(transaction, context, [
      withRole(member, role, context.now()),
    ]);
    stageRevoked(transaction, invites);
    stageActivity(transaction, context, { kind: "role_changed", userId, role });
  });
  return {};
};
