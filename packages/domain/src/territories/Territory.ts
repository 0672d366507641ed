import { boundsOf, coverOf, squareMilesOf } from "@hailstep/geo";
import type { Area } from "@hailstep/geo";
import { z } from "zod";
import { WHOLE_TOKEN, idSchema, nameSchema, territoryToken } from "../core";
import type { Table } from "../core";

const MAX_COVER_CELLS = 64;

/** Bright enough to read on satellite imagery, and none is a weather colour. */
export const TERRITORY_COLOURS = [
  "#7C6CFF",
  "#1FB6FF",
  "#14C9A8",
  "#7ED321",
  "#E86BF5",
  "#3D6BFF",
  "#B8C4D9",
  "#2E9E5B",
] as const;

/** Colours in turn, so that territories made together differ. */
export function territoryColour(index: number): string {
  return TERRITORY_COLOURS[index % TERRITORY_COLOURS.length] as string;
}

export const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

const territorySchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: nameSchema,
  colour: colourSchema,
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
