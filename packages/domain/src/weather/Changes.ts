import { boundsAround } from "@hailstep/geo";
import { z } from "zod";
import {
  idSchema,
  insert,
  isAdmin,
  onRow,
  refuse,
  remove,
  update,
} from "../core";
import type { Change } from "../core";
import { watchCircleSchema } from "./WatchArea";

const MAX_WATCH_AREAS = 8;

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
