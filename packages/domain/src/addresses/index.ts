import { addressCells } from "./AddressCell";
import type { AddressCell } from "./AddressCell";

export * from "./AddressCell";
export * from "./AddressParts";
export * from "./ReverseLookup";
export * from "./SameDoor";
export * from "./Words";

export type AddressRows = { addressCells: AddressCell };
export type AddressReason = never;
export const addressTables = { addressCells };
export const addressServerTables = {};
export const addressCalls = {};
