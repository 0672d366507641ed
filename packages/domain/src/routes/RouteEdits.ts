import { readAll } from "@hailstep/sync";
import { difference, intersection, union } from "es-toolkit";
import { z } from "zod";
import {
  assignedTo,
  assignmentFault,
  idSchema,
  onRow,
  refuse,
  remove,
  update,
} from "../core";
import type { Change, ChangeContext, Refused, Verdict } from "../core";
import { knockedSince } from "./Progress";
import { MAX_STOPS, tidyRoute } from "./Route";
import type { Route } from "./Route";

const ofRoute = z.strictObject({ routeId: idSchema });
const ofStops = ofRoute.extend({ pinIds: z.array(idSchema).max(MAX_STOPS) });

type RouteSchema = z.ZodType<{ routeId: string }>;
type Act<Schema extends RouteSchema, Result> = (
  route: Route,
  payload: z.output<Schema>,
  context: ChangeContext,
) => Result;

/**
 * The gate lets anyone's knock alter a route's progress. What keeps a change to
 * a route to its assignee and the admins is that only they see it.
 */
function routeChange<Schema extends RouteSchema>(
  op: "update" | "delete",
  schema: Schema,
  act: Act<Schema, Verdict>,
): Change<Schema> {
  return {
    schema,
    table: "routes",
    op,
    dependencies: ({ routeId }) => ({ alters: [routeId], needs: [] }),
    apply: (payload, context) =>
      onRow(context.sight, "routes", payload.routeId, (route) =>
        act(route, payload, context),
      ),
  };
}

function routeEdit<Schema extends RouteSchema>(
  schema: Schema,
  alter: Act<Schema, Partial<Route> | Refused>,
): Change<Schema> {
  return routeChange("update", schema, (route, payload, context) => {
    const fields = alter(route, payload, context);
    if ("refusal" in fields) return fields;
    const altered = tidyRoute({ ...route, ...fields, updatedAt: context.at });
    return { writes: [update("routes", altered)] };
  });
}

/** A stop may have left the route since, but its pin is one that the actor had. */
function stopsEdit(
  alter: (route: Route, pinIds: string[]) => Partial<Route>,
): Change<typeof ofStops> {
  return routeEdit(ofStops, (route, { pinIds }, { sight }) => {
    const ages = readAll(difference(pinIds, route.stops), (id) =>
      sight.daysSince("pins", id),
    );
    return ages.includes(Infinity) ? refuse("not_found") : alter(route, pinIds);
  });
}

export const startRoute = routeEdit(
  ofRoute,
  ({ status, createdAt, stops }, _, context) =>
    status === "draft"
      ? { status: "active", doneStops: knockedSince(createdAt, stops, context) }
      : {},
);

/** It adds and removes no stop. Any that are not named follow the others. */
export const reorderRoute = stopsEdit(({ stops }, pinIds) => ({
  stops: union(intersection(pinIds, stops), stops),
}));

export const skipStops = stopsEdit(({ skippedStops }, pinIds) => ({
  skippedStops: union(skippedStops, pinIds),
}));

export const reopenStops = stopsEdit((route, pinIds) => ({
  skippedStops: difference(route.skippedStops, pinIds),
}));

export const reassignRoute = routeEdit(
  ofRoute.extend({ assigneeId: idSchema }),
  (route, { assigneeId }, context) => {
    const fault = assignmentFault(context, assigneeId);
    return fault ? refuse(fault) : assignedTo(assigneeId, context.actor, route);
  },
);

export const deleteRoute = routeChange("delete", ofRoute, (route) => ({
  writes: [remove("routes", route)],
}));
