import { scoreOf, stormDayOf } from "@hailstep/storms";
import type { Feed, SourceRef, StormSignal } from "@hailstep/storms";
import { parse as parseUuid, v5 as uuidFromName } from "uuid";

/** A file as it was fetched. */
export type WeatherFile = {
  name: string;
  bytes: Buffer;
  retrievedAt: string;
  /** Ours and not NOAA's, so that nothing from it is linked there. */
  isSample: boolean;
};
export type Retrieval = Pick<WeatherFile, "retrievedAt" | "isSample">;

/** What one file says. */
export type Delivery = {
  feed: Feed;
  /** Reports too small to qualify are here too: one may revise one that did. */
  signals: StormSignal[];
  /** The series that it lists in full. Their other records have gone. */
  series: string[];
  /** The storm days that it speaks for, with signals or without. */
  days: string[];
  issuedAt: string | null;
  /** How many odd rows were left out. */
  skipped: number;
  /** Where the next page starts, if the file is one of several. */
  cursor?: string;
};

/** A file that cannot be read. Nothing is taken from it. */
export class FileFault extends Error {
  constructor(file: { name: string }, cause: string) {
    super(`${file.name}: ${cause}`);
  }
}

/** Rounded before any test, so that 50 knots is 58 mph and qualifies. */
export const mphOf = (knots: number): number => Math.round(knots * 1.15078);

export const CUT_OFF = "the file is cut off";

const NAMESPACE = parseUuid("0b6f3c52-8f0e-4c56-a1d7-52e9c4b7a310");

/** The same record has the same id, whenever and wherever it is read. */
function signalId(key: string, { isSample }: Retrieval): string {
  return uuidFromName(Buffer.from(isSample ? `sample/${key}` : key), NAMESPACE);
}

const PROVIDERS: Record<Feed, string> = {
  events: "NOAA National Centers for Environmental Information",
  spc: "NWS Storm Prediction Center",
  radar: "NWS Multi-Radar Multi-Sensor System",
  warnings: "National Weather Service",
};

type Said = Omit<SourceRef, "provider" | "retrievedAt" | "absentSince">;

export function sourceRef(said: Said, retrieval: Retrieval): SourceRef {
  const { retrievedAt, isSample } = retrieval;
  return {
    provider: isSample ? "Hailstep sample data" : PROVIDERS[said.feed],
    ...said,
    url: isSample ? "" : said.url,
    retrievedAt,
    absentSince: null,
  };
}

type Draft = Omit<
  StormSignal,
  "id" | "day" | "score" | "retired" | "replacedBy" | "isSample"
> & { day?: string };

export function newSignal(
  key: string,
  draft: Draft,
  retrieval: Retrieval,
): StormSignal {
  return {
    id: signalId(key, retrieval),
    ...draft,
    day: draft.day ?? stormDayOf(draft.occurredAt),
    score: scoreOf(draft).total,
    retired: null,
    replacedBy: null,
    isSample: retrieval.isSample,
  };
}
