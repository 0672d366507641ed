import { z } from "zod";
import {
  contactSchema,
  doorOf,
  hasLost,
  idSchema,
  insert,
  noteSchema,
  refuse,
  siteOf,
  timeSchema,
  update,
} from "../core";
import type { Change, ChangeContext, Verdict } from "../core";
import { book } from "../deals/Booking";
import type { FollowUp } from "../followUps";
import { knockedDoorSchema } from "../pins/Pin";
import type { Pin } from "../pins/Pin";
import { pinAtDoor } from "../pins/Reach";
import { tidyRoute } from "../routes/Route";
import type { Route } from "../routes/Route";
import { knock, newVisit, withKnock } from "./Knock";
import { outcomeSchema } from "./Visit";

/** What a rep fills in at a door. */
export const outcomeFormSchema = z
  .strictObject({
    outcome: outcomeSchema,
    note: noteSchema.default(""),
    contact: contactSchema.nullable().default(null),
    followUpAt: timeSchema.nullable().default(null),
    appointmentAt: timeSchema.nullable().default(null),
  })
  .refine((form) => form.outcome !== "come_back" || form.followUpAt !== null, {
    path: ["followUpAt"],
    error: "follow_up_date_required",
  });

const schema = outcomeFormSchema.safeExtend({
  pinId: idSchema,
  visitId: idSchema,
  /** Makes the pin where there is none, or where it has been deleted since. */
  door: knockedDoorSchema.nullish(),
});
type Payload = z.output<typeof schema>;

function tickedRoutes(pinId: string, { view, at }: ChangeContext): Route[] {
  return view
    .find("routes", pinId)
    .filter(({ status }) => status !== "draft")
    .filter(({ doneStops }) => !doneStops.includes(pinId))
    .map((route) => {
      const doneStops = [...route.doneStops, pinId];
      return tidyRoute({ ...route, doneStops, updatedAt: at });
    });
}

/** A rep's own follow-up is met once the door opens, or a new date is set. */
function metFollowUps(
  { outcome, followUpAt }: Payload,
  pin: Pin,
  { view, actor, at }: ChangeContext,
): FollowUp[] {
  const isMet = outcome !== "no_answer" || followUpAt !== null;
  if (!isMet || pin.openFollowUps === 0) return [];
  return view
    .find("followUps", pin.id)
    .filter((row) => row.status === "open" && row.assigneeId === actor.userId)
    .filter((row) => row.updatedAt <= at)
    .map((row) => ({ ...row, status: "done", closedAt: at }));
}

/** However long ago its pin was lost, a knock is kept. It just alters nothing. */
function visitOnly(payload: Payload, context: ChangeContext): Verdict {
  const pin = context.view.get("pins", payload.pinId);
  if (!pin || !hasLost(context.sight, "pins", pin.id))
    return refuse("not_found");
  return {
    writes: [
      insert("visits", newVisit(payload, pin, context)),
      update("pins", withKnock(pin, payload.visitId, context)),
    ],
    notices: ["visit_only"],
  };
}

/** Makes a Visit with its status, FollowUp, Deal and route progress. */
export const logOutcome: Change<typeof schema> = {
  schema,
  table: "visits",
  op: "insert",
  dependencies: ({ pinId, visitId }) => ({
    alters: [pinId, visitId],
    needs: [],
  }),
  contests: ({ pinId }) => ({ table: "pins", id: pinId }),
  apply(payload, context) {
    const { pinId, visitId: id, door, outcome, note, contact } = payload;
    const { view, actor, at } = context;
    const reached = pinAtDoor(context, pinId, door);
    if (!reached) return visitOnly(payload, context);

    const { pin, effects, notices } = knock(payload, reached, context);
    const routes = tickedRoutes(pinId, context);
    const met = metFollowUps(payload, pin, context);
    const visit = newVisit(payload, pin, context, {
      ...effects,
      madePin: !view.get("pins", pinId),
      closedFollowUpIds: met.map((row) => row.id),
      tickedRouteIds: routes.map((route) => route.id),
    });
    const writes = [
      insert("visits", visit),
      update("pins", pin),
      ...routes.map((route) => update("routes", route)),
      ...met.map((row) => update("followUps", row)),
    ];

    if (payload.followUpAt) {
      writes.push(
        insert("followUps", {
          id,
          pinId,
          note,
          site: siteOf(pin),
          contact: reached.isVisible ? pin.contact : contact,
          assigneeId: actor.userId,
          requestedBy: null,
          dueAt: payload.followUpAt,
          status: "open",
          closedAt: null,
          updatedAt: at,
          door: doorOf(reached.isVisible ? pin : (door ?? pin)),
        }),
      );
    }
    if (outcome === "appointment") {
      const booking = book({ ...payload, id }, pin, context);
      writes.push(...booking.writes);
      if (booking.isAnothers) notices.push("deal_joined");
    }
    return { writes, notices };
  },
};
