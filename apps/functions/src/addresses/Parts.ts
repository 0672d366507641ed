import { FORMAT } from "@hailstep/domain";
import type { Import, Lead, SkipReason, SkippedRow } from "@hailstep/domain";
import { groupBy, mapValues, sumBy } from "es-toolkit";
import type { DocumentReference, WriteBatch } from "firebase-admin/firestore";
import { tableRef } from "../core";
import type { RowTarget } from "../rows";
import type { HeldImport } from "./Imports";
import type { Fill } from "./lists/Fills";

/** What one part of an import did: for its report, and to take it back. */
export type Outcome = {
  /** Houses added to the address book. */
  houses: number;
  /** The ids of the pins or the territories that it made. */
  made: string[];
  filled: Fill[];
  skipped: SkippedRow[];
  unplaced: Lead[];
};

export const NOTHING_DONE: Outcome = {
  houses: 0,
  made: [],
  filled: [],
  skipped: [],
  unplaced: [],
};

export function partRef(
  { db, workspace }: RowTarget,
  importId: string,
  part: number,
): DocumentReference {
  return tableRef(db, workspace.id, "importParts").doc(`${importId}_${part}`);
}

/** Lines are listed under their reason, so that 50,000 fit in a document. */
function storedOutcome(outcome: Outcome): object {
  const skipped = mapValues(
    groupBy(outcome.skipped, ({ reason }) => reason),
    (rows) => rows.map(({ line }) => line),
  );
  return { format: FORMAT, outcome: JSON.stringify({ ...outcome, skipped }) };
}

export async function readOutcome(ref: DocumentReference): Promise<Outcome> {
  const stored = await ref.get();
  if (!stored.exists) return NOTHING_DONE;
  const outcome = JSON.parse(stored.get("outcome"));
  const skipped = Object.entries<number[]>(outcome.skipped)
    .flatMap(([reason, lines]) =>
      lines.map((line) => ({ line, reason: reason as SkipReason })),
    )
    .sort((a, b) => a.line - b.line);
  return { ...outcome, skipped };
}

function countsOf(outcome: Outcome): Import["counts"] {
  return {
    added: outcome.houses + outcome.made.length,
    filled: outcome.filled.length,
    skipped: outcome.skipped.length,
    unplaced: outcome.unplaced.length,
    kept: 0,
  };
}

/** Records an import's next parts. One of its earlier parts may be `rewritten`. */
export function stageParts(
  batch: WriteBatch,
  target: RowTarget,
  held: HeldImport,
  outcomes: readonly Outcome[],
  rewritten?: { part: number; before: Outcome; after: Outcome },
): void {
  const stage = (part: number, outcome: Outcome): unknown =>
    batch.set(partRef(target, held.id, part), storedOutcome(outcome));
  outcomes.forEach((outcome, index) => stage(held.parts + index, outcome));
  if (rewritten) stage(rewritten.part, rewritten.after);

  const { before = NOTHING_DONE, after = NOTHING_DONE } = rewritten ?? {};
  held.stage(batch, {
    parts: held.parts + outcomes.length,
    counts: mapValues(
      held.counts,
      (count, name) =>
        count -
        countsOf(before)[name] +
        sumBy([after, ...outcomes], (outcome) => countsOf(outcome)[name]),
    ),
  });
}
