import { boundsSchema } from "@hailstep/geo";
import { z } from "zod";

/** The reports and swaths of one storm day that lie together. */
export const stormSchema = z.object({
  id: z.string(),
  day: z.string(),
  /** The town nearest to where it was strongest. */
  place: z.string().nullable(),
  timeZone: z.string(),
  /** Its strongest report's time, or the start of the radar's window. */
  occurredAt: z.string(),
  /** The largest of each kind, or null where it has none. */
  radarInches: z.number().nullable(),
  reportedInches: z.number().nullable(),
  windMph: z.number().nullable(),
  hailReports: z.int(),
  windReports: z.int(),
  /** Under radar-estimated hail of an inch or more. */
  squareMiles: z.number(),
  /** Orders storms, the most worth working highest. */
  rank: z.number(),
  bounds: boundsSchema,
  /** Boxes from south to north that follow its shape. */
  strips: z.array(boundsSchema),
  /** The storms that it has grown out of. */
  formerIds: z.array(z.string()),
  /** Set once it has no signal left, with the storm that took them if any. */
  isRetired: z.boolean(),
  replacedBy: z.string().nullable(),
  isSample: z.boolean(),
});
export type Storm = z.infer<typeof stormSchema>;
