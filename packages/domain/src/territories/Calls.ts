import { areaSchema } from "@hailstep/geo";
import { uniqBy } from "es-toolkit";
import { z } from "zod";
import { idSchema, inWorkspace, nameSchema } from "../core";
import { colourSchema } from "./Territory";

const MAX_TERRITORIES_AT_ONCE = 200;
/** So that one save fits one commit. */
export const MAX_CORNERS_AT_ONCE = 150_000;
const MAX_REPS = 200;

/** What is left out stays as it is. A new territory needs a name and a polygon. */
const territoryInputSchema = z.strictObject({
  /** Made on the device, so that a repeated call makes one territory. */
  id: idSchema,
  name: nameSchema.optional(),
  polygon: areaSchema.optional(),
  colour: colourSchema.optional(),
  repIds: z.array(idSchema).max(MAX_REPS).optional(),
});
export type TerritoryInput = z.infer<typeof territoryInputSchema>;

/** The job that moves pins in and out, where an outline has changed. */
const movingPins = z.object({ jobId: z.string().nullable() });

export const territoryCalls = {
  saveTerritories: {
    access: "admin",
    input: inWorkspace.extend({
      territories: z
        .array(territoryInputSchema)
        .min(1)
        .max(MAX_TERRITORIES_AT_ONCE)
        .refine((all) => uniqBy(all, ({ id }) => id).length === all.length),
    }),
    output: movingPins,
  },
  deleteTerritory: {
    access: "admin",
    input: inWorkspace.extend({ territoryId: idSchema }),
    output: movingPins,
  },
} as const;
