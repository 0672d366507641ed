import type { Reason } from "../registry/Reasons";
import type { ChangeContext } from "./Change";
import { isAdmin } from "./Membership";
import type { Actor } from "./Membership";

type Assigned = { assigneeId: string; requestedBy: string | null };

export function mayManage(actor: Actor, { assigneeId }: Assigned): boolean {
  return isAdmin(actor) || assigneeId === actor.userId;
}

/** Why the actor cannot give work to this person, if they cannot. */
export function assignmentFault(
  { view, actor }: ChangeContext,
  assigneeId: string,
): Reason | null {
  if (assigneeId === actor.userId) return null;
  if (!isAdmin(actor)) return "admins_only";
  return view.get("teammates", assigneeId)?.active ? null : "assignee_unknown";
}

/** Work that its own assignee keeps also keeps who asked for it. */
export function assignedTo(
  assigneeId: string,
  { userId }: Actor,
  held?: Assigned,
): Assigned {
  const own = held?.assigneeId === userId ? held.requestedBy : null;
  return { assigneeId, requestedBy: assigneeId === userId ? own : userId };
}

/**
 * Whether a route, follow-up or deal of the actor's is at this pin. They then
 * know the door, even where they do not see the pin or the phone lacks it.
 */
export function isSentTo(
  { view, actor }: Pick<ChangeContext, "view" | "actor">,
  pinId: string,
): boolean {
  return (["routes", "followUps", "deals"] as const).some((table) =>
    view.find(table, pinId).some((row) => mayManage(actor, row)),
  );
}
