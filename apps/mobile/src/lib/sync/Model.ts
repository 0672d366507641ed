import {
  FORMAT,
  anyTable,
  cellToken,
  checkChange,
  isAdmin,
  lookupKeys,
  runChange,
  tableNames,
  userToken,
} from "@hailstep/domain";
import type {
  Membership,
  Rows,
  SharedRows,
  SharedTableName,
  TableName,
  View,
  Workspace,
  WorkspaceSummary,
} from "@hailstep/domain";
import { cellOf, centreOf } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import type {
  DeviceView,
  Model,
  Replica,
  Row,
  TableModel,
} from "@hailstep/sync";
import { cellIn, mayFollow, ownTokens } from "./Following";

export type DeviceRows = Rows & SharedRows;
export type DeviceTable = keyof DeviceRows;
export type Standing = { membership: Membership; workspace: Workspace };
export type AppReplica = Replica<DeviceRows, Standing>;
export type AppView = DeviceView<DeviceRows>;

function workspaceTable(name: TableName): [string, TableModel] {
  const { following, scopes } = anyTable(name);
  const isByCell = following === "doors" || following === "cells";
  const isForAll = following === "members" || following === "cells";
  return [
    name,
    {
      placeOf: isByCell ? (row) => cellIn(scopes(row)) ?? "" : undefined,
      keysOf: (row) => lookupKeys(name, row),
      deletions: isForAll ? "byTable" : "byToken",
    },
  ];
}

/** Weather is found by token, and kept in cells of this length. */
function weatherTable(cellLength?: number): TableModel {
  type Stored = Row & { bounds: Bounds; scopes: string[] };
  const placeOf = (row: Row): string =>
    cellOf(centreOf((row as Stored).bounds), cellLength);
  return {
    placeOf: cellLength ? placeOf : undefined,
    keysOf: (row) => (row as Stored).scopes,
    deletions: "never",
  };
}

const weatherTables: Record<SharedTableName, TableModel> = {
  sourceHealth: weatherTable(),
  storms: weatherTable(3),
  stormSignals: weatherTable(4),
};

/** Hailstep's tables and changes, as the sync package takes them. */
export const model: Model<Standing> = {
  format: FORMAT,
  tables: {
    ...Object.fromEntries(tableNames.map(workspaceTable)),
    ...weatherTables,
  },
  check(sent) {
    const change = checkChange(sent);
    if ("refusal" in change) return change;
    const { rule, payload, dependencies, madeAt } = change;
    return {
      table: rule.table,
      op: rule.op,
      dependencies,
      baseVersionIn(view) {
        const row = rule.contests?.(payload);
        return (row && (view as View).get(row.table, row.id)?.version) ?? 0;
      },
      run: (view, { standing, baseVersion }) =>
        runChange(
          { ...change, baseVersion },
          {
            actor: standing.membership,
            view: view as View,
            now: Date.parse(madeAt),
          },
        ),
    };
  },
  epochOf: ({ workspace }) => workspace.epoch,
  ownTokens: (table, { membership }) => ownTokens(table, membership),
  mayFollow: (table, token, { membership }) =>
    mayFollow(table, token, membership),
  tokenFor(table, row, { membership }) {
    if (!isAdmin(membership)) return undefined;
    const scopes = anyTable(table as TableName).scopes(row);
    const own = ownTokens(table, membership);
    if (scopes.some((token) => own.includes(token))) return undefined;
    const cell = cellIn(scopes);
    return cell ? cellToken(cell) : scopes.at(-1);
  },
};

/** What a device goes by until it has first heard from the server. */
export function assumedStanding(
  userId: string,
  { id, name, role }: WorkspaceSummary,
): Standing {
  const never = new Date(0).toISOString();
  return {
    membership: {
      id: userId,
      workspaceId: id,
      userId,
      role,
      active: true,
      scopes: [userToken(userId)],
      formerScopes: [],
      joinedAt: never,
    },
    workspace: {
      id,
      name,
      ownerId: role === "owner" ? userId : "",
      createdAt: never,
      deletedAt: null,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      epoch: 0,
      pausedBy: null,
    },
  };
}
