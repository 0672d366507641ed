import type { Bounds, Geometry } from "@hailstep/geo";
import { z } from "zod";

export const hazardSchema = z.enum(["hail", "wind"]);
export type Hazard = z.infer<typeof hazardSchema>;

export const feedSchema = z.enum(["events", "spc", "radar", "warnings"]);
/** One of NOAA's products, as it is ingested and as its health is told. */
export type Feed = z.infer<typeof feedSchema>;

/** One version of a record: where it came from, and what it said. */
const sourceSchema = z.object({
  feed: feedSchema,
  provider: z.string(),
  product: z.string(),
  originalId: z.string(),
  retrievedAt: z.string(),
  /** Empty for a sample. */
  url: z.string(),
  /** When the provider issued it, where the provider says. */
  issuedAt: z.string().nullable(),
  /** The first later issue that lacked the record, while it is missing. */
  absentSince: z.string().nullable(),
  magnitude: z.number(),
  occurredAt: z.string(),
  /** Null for an area. */
  point: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});
export type SourceRef = z.infer<typeof sourceSchema>;

/** All of a signal but its geometry. */
export const signalFieldsSchema = z.object({
  id: z.string(),
  /** A ground report, a radar estimate, or a warning, which is a forecast. */
  kind: z.enum(["report", "radar", "warning"]),
  hazard: hazardSchema,
  /** Inches of hail, or miles an hour of wind. */
  magnitude: z.number(),
  /** Null where the source does not say. */
  basis: z.enum(["measured", "estimated", "forecast"]).nullable(),
  occurredAt: z.string(),
  /** Set where only a window is known. `occurredAt` is then its start. */
  endedAt: z.string().nullable(),
  /** The storm day that it belongs to. */
  day: z.string(),
  /** Without any distance. */
  score: z.int(),
  status: z.enum(["preliminary", "final", "revised"]),
  /** The step in which the source gives positions. Null for a warning. */
  precisionMiles: z.number().nullable(),
  /** The current version first, then earlier ones and the reports absorbed. */
  sources: z.tuple([sourceSchema], sourceSchema),
  /** The records that its source reissues together. */
  series: z.string(),
  /** Why it has left the map. It still opens by its id. */
  retired: z.enum(["replaced", "withdrawn"]).nullable(),
  replacedBy: z.string().nullable(),
  isSample: z.boolean(),
});

export type StormSignal = z.infer<typeof signalFieldsSchema> & {
  geometry: Geometry;
};
export type SignalKind = StormSignal["kind"];
export type SignalStatus = StormSignal["status"];

type Locality = {
  /** The nearest town, as "Moore, OK". Null abroad and far out at sea. */
  place: string | null;
  timeZone: string;
};

/** A signal with what the server adds for the app. */
export type Signal = StormSignal &
  Locality & { bounds: Bounds; stormId: string | null };

export const LEAST_MAGNITUDE: Record<Hazard, number> = { hail: 1, wind: 58 };

/** The sizes, in inches, at which radar swaths are outlined. */
export const HAIL_SIZES = [1, 1.25, 1.5, 1.75, 2, 2.5, 3] as const;

export function qualifies({
  hazard,
  magnitude,
}: Pick<StormSignal, "hazard" | "magnitude">): boolean {
  return magnitude >= LEAST_MAGNITUDE[hazard];
}

export function isOnMap({ retired }: Pick<StormSignal, "retired">): boolean {
  return retired === null;
}

/** Whether a signal says what fell. A warning is drawn, but ranks nothing. */
export function isEvidence(
  signal: Pick<StormSignal, "retired" | "kind">,
): boolean {
  return isOnMap(signal) && signal.kind !== "warning";
}
