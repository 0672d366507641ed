import { stageActivity } from "../company/Activity";
import { Refusal } from "../core";
import type { Handler } from "../core";
import { alterable, asAdmin } from "./AsAdmin";
import { takeOffTeam } from "./Removal";

/** Works while the workspace is paused too. Only the hand-over waits. */
export const removeMember: Handler<"removeMember"> = (
  { userId, heirId, withTerritories },
  context,
) =>
  asAdmin(context, [userId, heirId], async (transaction, [held, heir]) => {
    const member = alterable(held);
    if (!heir || heirId === userId) throw new Refusal("assignee_unknown");
    const jobId = await takeOffTeam(transaction, context, member, {
      heirId,
      withTerritories,
      requestedBy: context.userId,
    });
    stageActivity(
      transaction,
      context,
      userId === context.userId
        ? { kind: "left" }
        : { kind: "removed", userId },
    );
    return { jobId };
  });
