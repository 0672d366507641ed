import { latLngSchema } from "@hailstep/geo";
import { readAll } from "@hailstep/sync";
import { compact, uniqBy } from "es-toolkit";
import { z } from "zod";
import {
  assignedTo,
  assignmentFault,
  doorOf,
  doorSchema,
  hasLost,
  idSchema,
  insert,
  isSentTo,
  nameSchema,
  refuse,
} from "../core";
import type { Change, ChangeContext } from "../core";
import { reachPin } from "../pins/Reach";
import { knockedSince } from "./Progress";
import { MAX_STOPS, MIN_STOPS, tidyRoute } from "./Route";
import type { Stop } from "./Route";

const schema = z.strictObject({
  routeId: idSchema,
  name: nameSchema,
  assigneeId: idSchema,
  start: latLngSchema,
  stops: z
    .array(doorSchema.extend({ id: idSchema }))
    .min(MIN_STOPS)
    .max(MAX_STOPS)
    .refine((stops) => uniqBy(stops, ({ id }) => id).length === stops.length),
  isDraft: z.boolean().default(false),
});

/** A pin that the maker cannot see gives the route nothing of its own. */
function admitted(stop: Stop, context: ChangeContext): Stop | undefined {
  if (context.view.get("pins", stop.id)?.doNotKnock) return undefined;
  const reached = reachPin(context, stop.id);
  if (reached?.isVisible) return reached.pin;
  return reached || isSentTo(context, stop.id) ? stop : undefined;
}

function isUnknown({ id }: Stop, context: ChangeContext): boolean {
  return !reachPin(context, id) && !hasLost(context.sight, "pins", id);
}

/** A pin that has been deleted, lost long ago or marked do-not-knock is left out. */
export const createRoute: Change<typeof schema> = {
  schema,
  table: "routes",
  op: "insert",
  dependencies: ({ routeId, stops }) => ({
    alters: [routeId],
    needs: stops.map(({ id }) => id),
  }),
  apply({ routeId, name, assigneeId, start, isDraft, ...given }, context) {
    const { actor, at } = context;
    const fault = assignmentFault(context, assigneeId);
    if (fault) return refuse(fault);
    if (readAll(given.stops, (s) => isUnknown(s, context)).includes(true)) {
      return refuse("not_found");
    }

    const kept = compact(readAll(given.stops, (s) => admitted(s, context)));
    const stops = kept.map(({ id }) => id);
    const route = tidyRoute({
      id: routeId,
      workspaceId: actor.workspaceId,
      ...assignedTo(assigneeId, actor),
      name,
      start,
      stops,
      doneStops: knockedSince(at, stops, context),
      skippedStops: [],
      doors: Object.fromEntries(kept.map((stop) => [stop.id, doorOf(stop)])),
      status: isDraft ? "draft" : "active",
      totalMiles: 0,
      createdAt: at,
      updatedAt: at,
    });
    return {
      // Even with no stop left it is made, for the changes queued behind it.
      writes: [insert("routes", route)],
      notices: stops.length < given.stops.length ? ["stops_left_out"] : [],
    };
  },
};
