import {
  OPEN_TOKEN,
  WHOLE_TOKEN,
  cellCountsOf,
  cellToken,
  isAdmin,
  tableNames,
  tables,
} from "@hailstep/domain";
import type {
  CellTotal,
  Following,
  Membership,
  TableName,
} from "@hailstep/domain";
import { sumBy } from "es-toolkit";

type Tokens = readonly string[];

const NONE: Tokens = [];
const WHOLE: Tokens = [WHOLE_TOKEN];
const OPEN: Tokens = [OPEN_TOKEN];
const CELL_PREFIX = cellToken("");
const SMALL_COMPANY_PINS = 5000;
/** Closed work is shown for this month and the last, until more is asked for. */
export const RECENT_MONTHS = 2;

/** What is followed unasked. `own` stands for the Membership's tokens. */
const FOLLOWED: Record<Following, { rep: Tokens | "own"; admin: Tokens }> = {
  doors: { rep: "own", admin: NONE },
  work: { rep: "own", admin: OPEN },
  assigned: { rep: "own", admin: WHOLE },
  admins: { rep: NONE, admin: WHOLE },
  members: { rep: WHOLE, admin: WHOLE },
  cells: { rep: NONE, admin: NONE },
};

/** Undefined for public weather, which is in no workspace. */
function followingOf(table: string): Following | undefined {
  return table in tables ? tables[table as TableName].following : undefined;
}

export const doorTables = tableNames.filter(
  (table) => followingOf(table) === "doors",
);

/** Whether there are pins, and so few that an admin's phone holds them all. */
export function isSmallCompany(totals: readonly CellTotal[]): boolean {
  const pins = sumBy(totals.flatMap(cellCountsOf), (cell) => cell.pins);
  return pins > 0 && pins <= SMALL_COMPANY_PINS;
}

/** The cell that one of these tokens names. */
export function cellIn(tokens: Tokens): string | undefined {
  const token = tokens.find((one) => one.startsWith(CELL_PREFIX));
  return token?.slice(CELL_PREFIX.length);
}

export function ownTokens(table: string, member: Membership): Tokens {
  const following = followingOf(table);
  if (!following) return table === "sourceHealth" ? WHOLE : NONE;
  const tokens = FOLLOWED[following][isAdmin(member) ? "admin" : "rep"];
  return tokens === "own" ? member.scopes : tokens;
}

/** Whether the rules admit a query that names this token. */
export function mayFollow(
  table: string,
  token: string,
  member: Membership,
): boolean {
  const isOpenToAll = (followingOf(table) ?? "cells") === "cells";
  return (
    isOpenToAll || isAdmin(member) || ownTokens(table, member).includes(token)
  );
}
