import { MAX_IMPORT_BOUNDARIES } from "@hailstep/domain";
import type { Boundary, SkipReason } from "@hailstep/domain";
import { boundsOf, boundsOfPoints } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { maxBy } from "es-toolkit";
import { FileProblem } from "./FileProblem";
import type { FileReason } from "./FileProblem";
import type { Plan } from "./Plan";
import { readRows } from "./ReadRows";
import type { DoorRow } from "./ReadRows";
import type { Sheet } from "./sheets/Sheet";

const MAX_SPREAD = 1000;

/** What importing a sheet would do, known before anything is sent. */
export type Survey = {
  usable: number;
  /** Usable rows that have no coordinates, to be placed from the address book. */
  unplaced: number;
  outside: number;
  /** For each reason, its first line. */
  skipped: { reason: SkipReason; count: number; line: number }[];
  /** Rows from all through the file, starting with its first. */
  spread: (DoorRow | Boundary)[];
  bounds: Bounds | null;
};

const CAUSES: Partial<Record<SkipReason, FileReason>> = {
  projected: "file_projected",
  swapped: "file_swapped",
  no_coordinates: "file_no_coordinates",
  no_address: "file_no_address",
  no_outline: "file_no_outline",
};

/** Refuses a file that has no usable row, or whose coordinates are mostly wrong. */
function check({ usable, outside, skipped }: Omit<Survey, "bounds">): void {
  const worst = maxBy(skipped, ({ count }) => count);
  if (!worst) return;
  const { reason, count, line } = worst;
  const isMisplaced = reason === "projected" || reason === "swapped";
  if (usable + outside === 0 || (isMisplaced && count > usable + outside)) {
    throw new FileProblem(CAUSES[reason] ?? "file_no_usable_rows", {
      line,
      reason,
    });
  }
}

function cornersOf(row: DoorRow | Boundary): LatLng[] {
  if ("place" in row) return row.place ? [row.place] : [];
  const { south, west, north, east } = boundsOf(row.polygon);
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Reads a whole sheet. `onProgress` may give way to the screen, or throw to stop. */
export async function surveySheet(
  sheet: Sheet,
  plan: Plan,
  onProgress?: (share: number) => Promise<void>,
): Promise<Survey> {
  const counts = { usable: 0, unplaced: 0, outside: 0 };
  const skipped = new Map<SkipReason, Survey["skipped"][0]>();
  let spread: Survey["spread"] = [];
  let stride = 1;
  for (const { data, share, outside } of readRows(sheet, plan)) {
    counts.outside += outside;
    for (const row of data) {
      if ("reason" in row) {
        const tally = skipped.get(row.reason) ?? { ...row, count: 0 };
        skipped.set(row.reason, tally);
        tally.count++;
        continue;
      }
      if (counts.usable++ % stride === 0) spread.push(row);
      if ("place" in row && !row.place) counts.unplaced++;
    }
    for (; spread.length > MAX_SPREAD; stride *= 2) {
      spread = spread.filter((_, index) => index % 2 === 0);
    }
    await onProgress?.(share);
  }
  const survey = { ...counts, skipped: [...skipped.values()], spread };
  check(survey);
  if (plan.kind === "boundaries" && survey.usable > MAX_IMPORT_BOUNDARIES) {
    throw new FileProblem("file_too_many_outlines");
  }
  const corners = spread.flatMap(cornersOf);
  return { ...survey, bounds: corners[0] ? boundsOfPoints(corners) : null };
}
