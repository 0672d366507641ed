import { boundsSchema, latLngSchema } from "@hailstep/geo";
import { z } from "zod";
import { WHOLE_TOKEN, idSchema, nameSchema } from "../core";
import type { Table } from "../core";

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
