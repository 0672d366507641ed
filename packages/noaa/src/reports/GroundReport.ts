import { MILES_PER_DEGREE } from "@hailstep/geo";
import type { SourceRef, StormSignal } from "@hailstep/storms";
import { round } from "es-toolkit";
import { newSignal, sourceRef } from "../Delivery";
import type { Retrieval } from "../Delivery";

type Row = Pick<StormSignal, "hazard" | "magnitude" | "basis" | "series"> &
  Pick<SourceRef, "feed" | "product" | "originalId" | "url" | "issuedAt"> & {
    /** In milliseconds. */
    time: number;
    lat: number;
    lng: number;
  };

/** Well past the records, which are 8 inches and about 150 mph. */
const LARGEST = { hail: 12, wind: 300 };

/** Unlike `Number`, takes a blank for no number and not for zero. */
export function numberIn(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

/** Minutes into the day, from `HHMM` with or without its leading zeros. */
export function minutesOf(clock: string | undefined): number {
  const digits = numberIn(clock);
  const isClock = digits >= 0 && digits < 2400 && digits % 100 < 60;
  return isClock ? Math.floor(digits / 100) * 60 + (digits % 100) : NaN;
}

/** The step of a position that is written with two, three or more decimals. */
function precisionOf(lat: number, lng: number): number {
  const isWhole = (value: number): boolean =>
    Math.abs(value - Math.round(value)) < 1e-6;
  const perDegree =
    [100, 1000].find((n) => isWhole(lat * n) && isWhole(lng * n)) ?? 10_000;
  return round(MILES_PER_DEGREE / perDegree, 3);
}

/** A row as a signal, or null where its values make no sense. */
export function groundReport(row: Row, file: Retrieval): StormSignal | null {
  const { feed, product, originalId, url, issuedAt } = row;
  const { hazard, magnitude, time, lat, lng } = row;
  const isPlaced = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && lng !== 0;
  const isSized = magnitude >= 0 && magnitude <= LARGEST[hazard];
  if (!isPlaced || !isSized || !Number.isFinite(time)) return null;

  const occurredAt = new Date(time).toISOString();
  const point = { lat, lng };
  const source = sourceRef(
    { feed, product, originalId, url, issuedAt, magnitude, occurredAt, point },
    file,
  );
  return newSignal(
    `${feed}/${originalId}`,
    {
      kind: "report",
      hazard,
      magnitude,
      basis: row.basis,
      occurredAt,
      endedAt: null,
      geometry: { type: "Point", coordinates: [lng, lat] },
      status: feed === "events" ? "final" : "preliminary",
      precisionMiles: precisionOf(lat, lng),
      sources: [source],
      series: row.series,
    },
    file,
  );
}
