import type { Geometry } from "@hailstep/geo";
import { boundsSchema } from "@hailstep/geo";
import { feedSchema, signalFieldsSchema, stormSchema } from "@hailstep/storms";
import type { Signal, Storm } from "@hailstep/storms";
import { z } from "zod";
import { onceEach } from "../core";

const storedSignalSchema = signalFieldsSchema.extend({
  /** GeoJSON as text: Firestore nests no arrays. */
  geometry: z.string(),
  bounds: boundsSchema,
  place: z.string().nullable(),
  timeZone: z.string(),
  stormId: z.string().nullable(),
});
type StoredSignal = z.infer<typeof storedSignalSchema>;

const sourceHealthSchema = z.object({
  id: feedSchema,
  /** When the source last answered as it should, with news or without. */
  updatedAt: z.string().nullable(),
  /** Past this time without another answer, the schedule has stopped. */
  staleAt: z.string(),
  isFailing: z.boolean(),
});
type SourceHealth = z.infer<typeof sourceHealthSchema>;

export function isStale(health: SourceHealth, now: Date): boolean {
  return health.isFailing || health.staleAt < now.toISOString();
}

export type SharedRows = {
  stormSignals: StoredSignal;
  storms: Storm;
  sourceHealth: SourceHealth;
};
export type SharedTableName = keyof SharedRows;

/**
 * Public weather: top-level collections that every signed-in user reads by
 * token. A document is never deleted and never loses a token, so there are no
 * tombstones. Each `sourceHealth` document carries `WHOLE_TOKEN`.
 */
export const sharedTables: {
  [T in SharedTableName]: { schema: z.ZodType<SharedRows[T]> };
} = {
  stormSignals: { schema: storedSignalSchema },
  storms: { schema: stormSchema },
  sourceHealth: { schema: sourceHealthSchema },
};

/** A stored signal with its geometry parsed: the same object for the same row. */
export const signalOf = onceEach((row: StoredSignal): Signal => ({
  ...row,
  geometry: JSON.parse(row.geometry) as Geometry,
}));

export function storedSignal(signal: Signal): StoredSignal {
  return { ...signal, geometry: JSON.stringify(signal.geometry) };
}
