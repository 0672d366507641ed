import { cellTotals } from "./CellTotal";
import type { CellTotal } from "./CellTotal";
import { doNotKnockMarks } from "./DoNotKnockMark";
import type { DoNotKnockMark } from "./DoNotKnockMark";
import { dropPin } from "./dropPin";
import { pins } from "./Pin";
import type { Pin } from "./Pin";

export * from "./CellTotal";
export * from "./DoNotKnockMark";
export * from "./NewPin";
export * from "./Pin";
export * from "./Reach";

export type PinRows = {
  pins: Pin;
  doNotKnockMarks: DoNotKnockMark;
  cellTotals: CellTotal;
};
export type PinReason = never;
export type PinNotice = never;
export const pinTables = { pins, doNotKnockMarks, cellTotals };
export const pinChanges = { dropPin };
