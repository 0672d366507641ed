import type { Row, RowEdit } from "@hailstep/sync";
import { addressServerTables, addressTables } from "../addresses";
import type { AddressRows } from "../addresses";
import { companyServerTables } from "../company";
import type { ServerTable, Table, Tally } from "../core";
import { dealTables } from "../deals";
import type { DealRows } from "../deals";
import { evidenceTables } from "../evidence";
import type { EvidenceRows } from "../evidence";
import { followUpTables } from "../followUps";
import type { FollowUpRows } from "../followUps";
import { photoServerTables, photoTables } from "../photos";
import type { PhotoRows } from "../photos";
import { cellTally, pinTables } from "../pins";
import type { PinRows } from "../pins";
import { reportServerTables, reportTally } from "../reports";
import { routeTables } from "../routes";
import type { RouteRows } from "../routes";
import { syncServerTables } from "../syncing";
import { teamServerTables, teamTables } from "../team";
import type { TeamRows } from "../team";
import { territoryTables } from "../territories";
import type { TerritoryRows } from "../territories";
import { visitTables } from "../visits";
import type { VisitRows } from "../visits";
import { weatherTables } from "../weather";
import type { WeatherRows } from "../weather";

export type Rows = AddressRows &
  DealRows &
  EvidenceRows &
  FollowUpRows &
  PhotoRows &
  PinRows &
  RouteRows &
  TeamRows &
  TerritoryRows &
  VisitRows &
  WeatherRows;
export type TableName = keyof Rows;
export type Edit = RowEdit<Rows>;

export const tables: { [T in TableName]: Table<Rows[T]> } = {
  ...teamTables,
  ...territoryTables,
  ...pinTables,
  ...visitTables,
  ...followUpTables,
  ...routeTables,
  ...dealTables,
  ...photoTables,
  ...evidenceTables,
  ...addressTables,
  ...weatherTables,
};
export const tableNames = Object.keys(tables) as TableName[];

export const serverTables: Record<string, ServerTable> = {
  ...addressServerTables,
  ...companyServerTables,
  ...photoServerTables,
  ...reportServerTables,
  ...syncServerTables,
  ...teamServerTables,
};

export const tallies: Tally[] = [cellTally, reportTally];

/** A row of any table, for code that treats them all alike. */
export type AnyRow = Row & Record<string, unknown>;

export type AnyEdit = {
  table: TableName;
  before: AnyRow | null;
  after: AnyRow | null;
};

export function anyTable(name: TableName): Table<AnyRow> {
  return tables[name] as unknown as Table<AnyRow>;
}

export function lookupKeys(table: TableName, row: AnyRow): readonly string[] {
  const { lookup } = anyTable(table);
  if (!lookup) return [];
  const value = row[lookup.field];
  return (lookup.isList ? value : [value]) as string[];
}
