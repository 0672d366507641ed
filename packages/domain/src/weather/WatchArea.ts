import { boundsAround, boundsSchema, latLngSchema } from "@hailstep/geo";
import { z } from "zod";
import {
  WHOLE_TOKEN,
  idSchema,
  insert,
  isAdmin,
  nameSchema,
  onRow,
  refuse,
  remove,
  update,
} from "../core";
import type { Change, Table } from "../core";

const MAX_WATCH_AREAS = 8;
export const MAX_WATCH_MILES = 100;

export const watchCircleSchema = latLngSchema.extend({
  id: idSchema,
  name: nameSchema,
  miles: z.number().min(1).max(MAX_WATCH_MILES),
});

const watchAreaSchema = z.object({
  ...watchCircleSchema.shape,
  workspaceId: idSchema,
  bounds: boundsSchema,
});
/** A circle in which a team wants to hear of storms. */
export type WatchArea = z.infer<typeof watchAreaSchema>;

export const watchAreas: Table<WatchArea> = {
  schema: watchAreaSchema,
  access: {
    owner: "admins",
    ownerAlters: ["name", "lat", "lng", "miles", "bounds"],
    ownerRemoves: true,
  },
  scopes: () => [WHOLE_TOKEN],
  following: "members",
  lookup: { field: "workspaceId" },
  backup: "restore",
};

export const saveWatchArea: Change<typeof watchCircleSchema> = {
  schema: watchCircleSchema,
  table: "watchAreas",
  op: "update",
  dependencies: ({ id }) => ({ alters: [id], needs: [] }),
  apply(circle, { view, actor }) {
    if (!isAdmin(actor)) return refuse("admins_only");
    const { workspaceId } = actor;
    const bounds = boundsAround(circle, circle.miles);
    const area = { ...circle, workspaceId, bounds };
    if (view.get("watchAreas", area.id)) {
      return { writes: [update("watchAreas", area)] };
    }
    return view.find("watchAreas", workspaceId).length < MAX_WATCH_AREAS
      ? { writes: [insert("watchAreas", area)] }
      : refuse("too_many_watch_areas");
  },
};

const removalSchema = z.strictObject({ id: idSchema });

export const removeWatchArea: Change<typeof removalSchema> = {
  schema: removalSchema,
  table: "watchAreas",
  op: "delete",
  dependencies: ({ id }) => ({ alters: [id], needs: [] }),
  apply({ id }, { sight, actor }) {
    if (!isAdmin(actor)) return refuse("admins_only");
    return onRow(sight, "watchAreas", id, (area) => ({
      writes: [remove("watchAreas", area)],
    }));
  },
};
