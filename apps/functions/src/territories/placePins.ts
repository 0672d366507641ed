import { sumBy } from "es-toolkit";
import { MAX_ALTERNATIVES } from "../core";
import type { Job } from "../jobs";
import { runLater, workspaceToWrite } from "../jobs";
import type { RowTarget } from "../rows";
import { cellsWithPins, placePage } from "./PinPages";

type Params = {
  workspaceId: string;
  /** Cells of any size that hold all the ground whose territories changed. */
  cover: string[];
  isSecondLook: boolean;
};

type Cursor = {
  /** The next map cells to go through, in order. */
  cells: string[];
  /** Where listing goes on once those are done, or null if they are the last. */
  listFrom: string | null;
  afterPinId: string | null;
  hasMoved: boolean;
  done: number;
  total: number;
};

const START: Cursor = {
  cells: [],
  listFrom: "",
  afterPinId: null,
  hasMoved: false,
  done: 0,
  total: 0,
};
const MAX_LISTED = 3000;

async function listCells(
  target: RowTarget,
  cover: string[],
  cursor: Cursor,
): Promise<Cursor> {
  const { listFrom, done } = cursor;
  if (cursor.cells.length > 0 || listFrom === null) return cursor;
  const all = await cellsWithPins(target, cover);
  const left = all.filter(({ cell }) => cell >= listFrom);
  const cells = left.map(({ cell }) => cell).sort();
  return {
    ...cursor,
    cells: cells.slice(0, MAX_LISTED),
    listFrom: cells[MAX_LISTED] ?? null,
    total: done + sumBy(left, ({ pins }) => pins),
  };
}

async function placeNext(target: RowTarget, cursor: Cursor): Promise<Cursor> {
  const some = cursor.cells.slice(0, MAX_ALTERNATIVES);
  if (some.length === 0) return cursor;
  const page = await placePage(target, some, cursor.afterPinId);
  return {
    ...cursor,
    cells: page.lastId ? cursor.cells : cursor.cells.slice(some.length),
    afterPinId: page.lastId,
    hasMoved: cursor.hasMoved || page.hasMoved,
    done: Math.min(cursor.total, cursor.done + page.read),
  };
}

/**
 * Moves pins, and the rows that hang on them, into and out of territories. A
 * pin written meanwhile may have been placed by the old outlines, so the job
 * looks again later, until a look finds nothing to move.
 */
export const placePins: Job<Params, Cursor> = {
  kind: "placePins",
  async step(params, from, context) {
    const workspace = await workspaceToWrite(context, placePins, params);
    if (!workspace) return { cursor: null };

    const target = { db: context.db, workspace };
    const listed = await listCells(target, params.cover, from ?? START);
    const cursor = await placeNext(target, listed);
    const { done, total } = cursor;
    if (cursor.cells.length > 0 || cursor.listFrom !== null) {
      return { cursor, progress: { done, total } };
    }
    if (!params.isSecondLook || cursor.hasMoved) {
      await runLater(context, placePins, { ...params, isSecondLook: true });
    }
    return { cursor: null, progress: { done: total, total } };
  },
};
