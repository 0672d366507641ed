import { stageActivity } from "../company/Activity";
import { Refusal, refuseWhilePaused } from "../core";
import type { Handler } from "../core";
import { asAdmin } from "./AsAdmin";
import { inviteRef, stageRevoked } from "./Invites";

export const revokeInvite: Handler<"revokeInvite"> = async (
  { inviteId },
  context,
) => {
  refuseWhilePaused(context.workspace);
  await asAdmin(context, [], async (transaction) => {
    const invite = await transaction.get(inviteRef(context, inviteId));
    if (!invite.exists) throw new Refusal("not_found");
    if (invite.get("status") === "accepted")
      throw new Refusal("invite_accepted");
    if (invite.get("status") === "revoked") return;
    stageRevoked(transaction, [invite]);
    stageActivity(transaction, context, { kind: "invite_revoked", inviteId });
  });
  return {};
};
