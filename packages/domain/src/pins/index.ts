import { cellTotals } from "./CellTotal";
import type { CellTotal } from "./CellTotal";
import { doNotKnockMarks } from "./DoNotKnockMark";
import type { DoNotKnockMark } from "./DoNotKnockMark";
import { clearDoNotKnock } from "./clearDoNotKnock";
import { deletePin } from "./deletePin";
import { dropPin } from "./dropPin";
import { fillAddress } from "./fillAddress";
import { markDoNotKnock } from "./markDoNotKnock";
import { movePin } from "./movePin";
import { setAddress } from "./setAddress";
import { undoDrop } from "./undoDrop";
import { pins } from "./Pin";
import type { Pin } from "./Pin";

export * from "./CellTotal";
export { isKeptFrom } from "./deletePin";
export * from "./DoNotKnockMark";
export { wantsAddress } from "./fillAddress";
export * from "./NewPin";
export * from "./Pin";
export * from "./Reach";

export type PinRows = {
  pins: Pin;
  doNotKnockMarks: DoNotKnockMark;
  cellTotals: CellTotal;
};
export type PinReason = "pin_marked" | "pin_on_record";
export type PinNotice = "pin_kept" | "address_kept";
export const pinTables = { pins, doNotKnockMarks, cellTotals };
export const pinChanges = {
  clearDoNotKnock,
  deletePin,
  dropPin,
  fillAddress,
  markDoNotKnock,
  movePin,
  setAddress,
  undoDrop,
};
