import { latLngSchema, pathMiles } from "@hailstep/geo";
import { compact, pick } from "es-toolkit";
import { z } from "zod";
import {
  doorOf,
  doorSchema,
  idSchema,
  nameSchema,
  timeSchema,
  userToken,
  workToken,
} from "../core";
import type { Door, Table } from "../core";

export const MIN_STOPS = 2;
export const MAX_STOPS = 60;

const routeSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  assigneeId: idSchema,
  /** The admin who last made or moved it for someone else. */
  requestedBy: idSchema.nullable(),
  name: nameSchema,
  start: latLngSchema,
  /** Pin ids, in walking order. */
  stops: z.array(idSchema).max(MAX_STOPS),
  doneStops: z.array(idSchema),
  skippedStops: z.array(idSchema),
  /** By pin id, so that the stop list works without the pins. */
  doors: z.record(idSchema, doorSchema),
  status: z.enum(["draft", "active", "complete"]),
  totalMiles: z.number(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Route = z.infer<typeof routeSchema>;

/** A door, with the id of its pin. */
export type Stop = Door & { id: string };

/** A route with its doors, progress, status and miles true to its stops. */
export function tidyRoute(route: Route): Route {
  const { stops } = route;
  const doneStops = route.doneStops.filter((id) => stops.includes(id));
  const left = stops.filter((id) => !doneStops.includes(id));
  const skippedStops = route.skippedStops.filter((id) => left.includes(id));
  const underWay = skippedStops.length < left.length ? "active" : "complete";
  const doors = compact(stops.map((id) => route.doors[id]));
  return {
    ...route,
    doneStops,
    skippedStops,
    doors: pick(route.doors, stops),
    status: route.status === "draft" ? "draft" : underWay,
    totalMiles: pathMiles(route.start, doors),
  };
}

export function withoutStop(route: Route, pinId: string): Route {
  const stops = route.stops.filter((id) => id !== pinId);
  return tidyRoute({ ...route, stops });
}

export const routes: Table<Route> = {
  schema: routeSchema,
  access: {
    owner: { field: "assigneeId" },
    ownerAlters: ["name", "start", "stops"],
    ownerRemoves: true,
    forAdmins: {
      creates: true,
      alters: ["name", "start", "stops", "assigneeId", "requestedBy"],
      removes: true,
    },
    derived: [
      "doneStops",
      "skippedStops",
      "doors",
      "status",
      "totalMiles",
      "updatedAt",
    ],
    shrinkable: ["stops"],
  },
  scopes: (route) => [
    userToken(route.assigneeId),
    workToken(route.status === "complete" ? route.updatedAt : null),
  ],
  following: "work",
  lookup: { field: "stops", isList: true },
  onPin: {
    moved: (route, pin) =>
      tidyRoute({ ...route, doors: { ...route.doors, [pin.id]: doorOf(pin) } }),
    deleted: (route, pin) => withoutStop(route, pin.id),
  },
  backup: "restore",
};
