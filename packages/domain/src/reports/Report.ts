import { z } from "zod";
import { idSchema } from "../core";
import { stageSchema } from "../deals/Deal";
import { outcomeSchema } from "../visits/Visit";

const daySchema = z.iso.date().regex(/^20/);

export const reportFilterSchema = z
  .strictObject({
    from: daySchema,
    to: daySchema,
    repId: idSchema.nullable(),
    territoryId: idSchema.nullable(),
  })
  .refine(({ from, to }) => from <= to);
export type ReportFilter = z.infer<typeof reportFilterSchema>;

const figuresSchema = z.object({
  doors: z.int(),
  outcomes: z.record(outcomeSchema, z.int()),
  deals: z.record(stageSchema, z.int()),
  /** The deals' value. */
  cents: z.record(stageSchema, z.number()),
});
export type Figures = z.infer<typeof figuresSchema>;

const countsSchema = z.record(z.string(), z.int());

/** Days, hours, reps and territories with nothing to count are left out. */
export const reportSchema = z.object({
  totals: figuresSchema,
  reps: z.record(z.string(), figuresSchema),
  /** A door in two territories counts in both. */
  territories: z.record(z.string(), figuresSchema),
  doorsByDay: countsSchema,
  /** Visits by the hour of the day, from 0 to 23. */
  hours: z.object({ opened: countsSchema, shut: countsSchema }),
});
export type Report = z.infer<typeof reportSchema>;
