import { cellCountsOf, cellToken, update } from "@hailstep/domain";
import type { CellCount, Pin, Placement, Write } from "@hailstep/domain";
import { CELL_LENGTH, enclosingCells } from "@hailstep/geo";
import { isEqual, partition, uniq, uniqBy } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";
import { isOverLimit, pageAfter, tableRef } from "../core";
import { commitRows, rowOf } from "../rows";
import type { RowTarget } from "../rows";
import { placerOf } from "./Placer";

const BLOCK_LENGTH = CELL_LENGTH - 1;
const PAGE_SIZE = 180;

/** The map cells that hold pins, among or within these cells of any size. */
export async function cellsWithPins(
  { db, workspace }: RowTarget,
  cover: readonly string[],
): Promise<CellCount[]> {
  const totals = tableRef(db, workspace.id, "cellTotals");
  const [blocks, larger] = partition(
    uniq(cover.map((cell) => cell.slice(0, BLOCK_LENGTH))),
    (cell) => cell.length === BLOCK_LENGTH,
  );
  const stored = await Promise.all([
    blocks.length > 0 ? db.getAll(...blocks.map((id) => totals.doc(id))) : [],
    ...larger.map(async (cell) => {
      const within = totals.orderBy(FieldPath.documentId());
      return (await within.startAt(cell).endBefore(`${cell}~`).get()).docs;
    }),
  ]);
  const wanted = new Set(cover);
  return uniqBy(stored.flat(), ({ id }) => id)
    .filter(({ exists }) => exists)
    .flatMap((total) => cellCountsOf(rowOf<"cellTotals">(total)))
    .filter(({ cell }) => enclosingCells(cell).some((c) => wanted.has(c)));
}

function placed(pin: Pin, placement: Placement): Write[] {
  if (isEqual(placement.territoryIds, pin.territoryIds)) return [];
  return [update("pins", { ...pin, ...placement })];
}

type Page = {
  read: number;
  hasMoved: boolean;
  /** The id that the next page starts after, where there may be one. */
  lastId: string | null;
};

/** Gives one page of these cells' pins, and their rows, today's territories. */
export async function placePage(
  target: RowTarget,
  cells: readonly string[],
  afterId: string | null,
  size = PAGE_SIZE,
): Promise<Page> {
  const inCells = tableRef(target.db, target.workspace.id, "pins").where(
    "scopes",
    "array-contains-any",
    cells.map(cellToken),
  );
  const page = pageAfter(inCells, afterId, size);
  let pins: Pin[] = [];
  try {
    const edits = await commitRows(target, async (view) => {
      pins = (await page.get()).docs.flatMap((p) => view.take<"pins">(p) ?? []);
      const place = await placerOf(view, pins);
      return pins.flatMap((pin) => placed(pin, place(pin)));
    });
    const lastId = pins[size - 1]?.id ?? null;
    return { read: pins.length, hasMoved: edits.length > 0, lastId };
  } catch (error) {
    // A commit holds 10 MiB, and 500 increments to any one total.
    if (!isOverLimit(error) || size === 1) throw error;
    return placePage(target, cells, afterId, Math.ceil(size / 2));
  }
}
