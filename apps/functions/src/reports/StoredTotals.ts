import { FORMAT } from "@hailstep/domain";
import type { PeriodTotal } from "@hailstep/domain";
import { chunk } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { gunzipSync, gzipSync } from "node:zlib";

/** The `repId` of a document that holds many reps' totals. */
export const WHOLE_TEAM = "";
/** A document holds 1 MiB, which leaves each rep 5 kB once zipped. */
const REPS_A_DOCUMENT = 200;

type TeamTotal = Omit<PeriodTotal, "counts"> & {
  id: string;
  format: number;
  counts: Buffer;
};

/** One period's totals as the documents that hold them for the whole team. */
export function teamTotalsOf(
  start: string,
  totals: readonly PeriodTotal[],
): TeamTotal[] {
  return chunk(totals, REPS_A_DOCUMENT).map((some, part) => ({
    id: `${start}_${part}`,
    format: FORMAT,
    repId: WHOLE_TEAM,
    start,
    counts: gzipSync(JSON.stringify(some)),
  }));
}

/** Those in one of the team's documents, or in a rep's own. */
export function totalsIn(stored: DocumentSnapshot): PeriodTotal[] {
  const { repId, start, counts } = stored.data() as PeriodTotal | TeamTotal;
  return Buffer.isBuffer(counts)
    ? (JSON.parse(gunzipSync(counts).toString()) as PeriodTotal[])
    : [{ repId, start, counts }];
}
