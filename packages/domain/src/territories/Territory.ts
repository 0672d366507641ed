import { boundsOf, coverOf, squareMilesOf } from "@hailstep/geo";
import type { Area } from "@hailstep/geo";
import { z } from "zod";
import { WHOLE_TOKEN, idSchema, nameSchema, territoryToken } from "../core";
import type { Table } from "../core";

const MAX_COVER_CELLS = 64;

const territorySchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: nameSchema,
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  repIds: z.array(idSchema),
  /** A GeoJSON Polygon or MultiPolygon, as text: Firestore nests no arrays. */
  polygon: z.string(),
  bounds: z.object({
    south: z.number(),
    west: z.number(),
    north: z.number(),
    east: z.number(),
  }),
  squareMiles: z.number(),
  /** Cells of one size that cover it, by which a point finds it. */
  cells: z.array(z.string()),
});
export type Territory = z.infer<typeof territorySchema>;

export const territories: Table<Territory> = {
  schema: territorySchema,
  access: {
    owner: "admins",
    ownerAlters: [
      "name",
      "colour",
      "repIds",
      "polygon",
      "bounds",
      "squareMiles",
      "cells",
    ],
    ownerRemoves: true,
  },
  scopes: ({ id }) => [territoryToken(id), WHOLE_TOKEN],
  following: "assigned",
  lookup: { field: "cells", isList: true },
  backup: "restore",
};

/** The fields of a territory that follow from its outline. */
export function outlineFields(
  area: Area,
): Pick<Territory, "polygon" | "bounds" | "squareMiles" | "cells"> {
  const bounds = boundsOf(area);
  return {
    polygon: JSON.stringify(area),
    bounds,
    squareMiles: squareMilesOf(area),
    cells: coverOf(bounds, MAX_COVER_CELLS),
  };
}

export function outlineOf({ polygon }: Pick<Territory, "polygon">): Area {
  return JSON.parse(polygon) as Area;
}
