import {
  addressBlocksIn,
  cellToken,
  districtTokens,
  isAdmin,
  monthStarts,
  monthToken,
  regionTokens,
  userToken,
} from "@hailstep/domain";
import type { Membership } from "@hailstep/domain";
import { boundsOfPoints, countCellsIn, padBounds } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { isEqual, sortBy, uniq } from "es-toolkit";
import { RECENT_MONTHS, doorTables, isSmallCompany } from "./Following";
import type { AppReplica, AppView, DeviceTable } from "./Model";

/** Weather is fetched this far beyond a territory. */
const MARGIN_MILES = 5;
const MOST_WEATHER_TOKENS = 60;
const MOST_ADDRESS_BLOCKS = 120;
/** An area of more map cells than this, about a state, is left to the map. */
const MOST_CELLS = 200_000;

type Ahead = { tables: readonly DeviceTable[]; tokens: string[] }[];

function aheadOf(view: AppView, member: Membership, now: Date): Ahead {
  const walks = view
    .all("routes")
    .filter((r) => r.assigneeId === member.userId && r.status === "active")
    .map(({ doors }) => boundsOfPoints(Object.values(doors)));
  const boxes = sortBy(view.all("territories"), ["squareMiles", "id"])
    .map(({ bounds }) => bounds)
    .concat(walks)
    .filter((box) => countCellsIn(box) <= MOST_CELLS);
  const tokensOf = (most: number, of: (box: Bounds) => string[]): string[] => {
    let tokens: string[] = [];
    for (const box of boxes) {
      if (tokens.length < most) tokens = uniq([...tokens, ...of(box)]);
    }
    return tokens.slice(0, most);
  };
  const near = (of: (box: Bounds) => string[]): string[] =>
    tokensOf(MOST_WEATHER_TOKENS, (box) => of(padBounds(box, MARGIN_MILES)));
  const weather = (): Ahead => [
    { tables: ["stormSignals"], tokens: near(districtTokens) },
    { tables: ["storms"], tokens: near(regionTokens) },
  ];

  if (!isAdmin(member)) {
    const tokens = tokensOf(MOST_ADDRESS_BLOCKS, addressBlocksIn).map(
      cellToken,
    );
    return [...weather(), { tables: ["addressCells"], tokens }];
  }
  const months = monthStarts(now, RECENT_MONTHS).map(monthToken);
  const board: Ahead = [{ tables: ["deals"], tokens: months }];
  if (!isSmallCompany(view.all("cellTotals"))) return board;
  // Every row carries its author's token, so the team's tokens bring them all.
  const team = view.all("teammates").map(({ id }) => userToken(id));
  return [...board, ...weather(), { tables: doorTables, tokens: team }];
}

/**
 * Follows, unasked, what a day without signal needs beyond the member's own
 * rows: the storms and houses of their territories and routes or, for an admin,
 * the board's closed deals and a small company's doors.
 */
export function fetchAhead(replica: AppReplica, now: () => Date): () => void {
  let followed: Ahead = [];
  let releases: (() => void)[] = [];
  async function renew(): Promise<void> {
    const ahead = await replica.read((view) =>
      aheadOf(view, replica.standing.membership, now()),
    );
    if (isEqual(ahead, followed)) return;
    followed = ahead;
    releases.forEach((release) => release());
    releases = ahead.map(({ tables, tokens }) =>
      replica.follow(tables, tokens),
    );
  }

  const stops = (
    ["territories", "routes", "cellTotals", "teammates"] as const
  ).map((table) => replica.subscribe(table, () => void renew()));
  void renew();
  return () => [...stops, ...releases].forEach((stop) => stop());
}
