import { addressCells } from "./AddressCell";
import type { AddressCell } from "./AddressCell";

export * from "./AddressCell";
export * from "./AddressParts";
export * from "./Calls";
export * from "./Coordinates";
export * from "./Import";
export * from "./ReverseLookup";
export * from "./SameDoor";
export * from "./TidyAddress";
export * from "./Words";

export type AddressRows = { addressCells: AddressCell };
export type AddressReason = "import_busy" | "import_closed" | "too_many_houses";
export const addressTables = { addressCells };
export const addressServerTables = {
  imports: { backup: "skip" },
  importParts: { backup: "skip" },
  importPieces: { backup: "skip" },
} as const;
