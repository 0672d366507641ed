import { latLngSchema } from "@hailstep/geo";
import { z } from "zod";

export const MAX_TOWN_SEARCH_LENGTH = 80;

export const weatherCalls = {
  findTowns: {
    access: "user",
    input: z.strictObject({
      text: z.string().min(2).max(MAX_TOWN_SEARCH_LENGTH),
      timeZone: z.string().max(60),
    }),
    output: z.object({
      towns: z.array(latLngSchema.extend({ name: z.string() })),
    }),
  },
  namePlace: {
    access: "user",
    input: latLngSchema,
    output: z.object({ place: z.string().nullable() }),
  },
} as const;
