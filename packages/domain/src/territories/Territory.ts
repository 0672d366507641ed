import { boundsOf, boundsSchema, coverOf, squareMilesOf } from "@hailstep/geo";
import type { Area } from "@hailstep/geo";
import { z } from "zod";
import { WHOLE_TOKEN, idSchema, nameSchema, territoryToken } from "../core";
import type { Table } from "../core";

const MAX_COVER_CELLS = 64;

/** Bright enough to read on satellite imagery, and none is a weather colour. */
export const TERRITORY_COLOURS = [
  { name: "violet", value: "#7C6CFF" },
  { name: "sky", value: "#1FB6FF" },
  { name: "teal", value: "#14C9A8" },
  { name: "lime", value: "#7ED321" },
  { name: "orchid", value: "#E86BF5" },
  { name: "blue", value: "#3D6BFF" },
  { name: "silver", value: "#B8C4D9" },
  { name: "green", value: "#2E9E5B" },
] as const;

/** Colours in turn, so that territories made together differ. */
export function territoryColour(index: number): string {
  const inTurn = TERRITORY_COLOURS[index % TERRITORY_COLOURS.length];
  return (inTurn ?? TERRITORY_COLOURS[0]).value;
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
  bounds: boundsSchema,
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
