import {
  WHOLE_TOKEN,
  outlineOf,
  signalOf,
  stormToken,
  territoryToken,
} from "@hailstep/domain";
import type { Pin, StormAlert, Territory, WatchArea } from "@hailstep/domain";
import {
  boundsOverlap,
  clipArea,
  distanceMiles,
  padBounds,
  toLatLng,
} from "@hailstep/geo";
import type { Area, Bounds } from "@hailstep/geo";
import { REPORT_REACH_MILES, footprintOf, pointsUnder } from "@hailstep/storms";
import type { Signal, Storm } from "@hailstep/storms";
import type { Firestore, Query } from "firebase-admin/firestore";
import { sharedRowOf } from "../storing/SharedRow";

/** Something of a workspace's that a storm touched, and the tokens that see it. */
export type Stake = Pick<StormAlert, "touched" | "name"> & {
  workspaceId: string;
  scopes: string[];
};

async function rowsOf<Row>(
  query: Query,
): Promise<(Row & { scopes: string[] })[]> {
  const { docs } = await query.get();
  return docs.map((stored) => stored.data() as Row & { scopes: string[] });
}

function overlapping(table: Query, box: Bounds): Query {
  return table
    .where("bounds.east", ">=", box.west)
    .where("bounds.north", ">=", box.south)
    .where("bounds.south", "<=", box.north)
    .where("bounds.west", "<=", box.east);
}

function customersIn(db: Firestore, box: Bounds): Query {
  return db
    .collectionGroup("pins")
    .where("wasCustomer", "==", true)
    .where("lat", ">=", box.south)
    .where("lat", "<=", box.north)
    .where("lng", ">=", box.west)
    .where("lng", "<=", box.east);
}

async function signalsOf(db: Firestore, { id }: Storm): Promise<Signal[]> {
  const { docs } = await db
    .collection("stormSignals")
    .where("scopes", "array-contains", stormToken(id))
    .get();
  return docs
    .map((stored) => signalOf(sharedRowOf("stormSignals", stored)))
    .filter(({ stormId }) => stormId === id);
}

function reaches(signals: Signal[], outline: Area, box: Bounds): boolean {
  return footprintOf(signals).some(({ signal: { geometry, bounds }, reach }) =>
    geometry.type === "Point"
      ? distanceMiles(toLatLng(geometry.coordinates), outline) <= reach
      : boundsOverlap(bounds, box) && clipArea(geometry, outline) !== null,
  );
}

/** What a storm touched in any workspace, the most pressing first. */
export async function stakesUnder(
  db: Firestore,
  storm: Storm,
): Promise<Stake[]> {
  const box = padBounds(storm.bounds, REPORT_REACH_MILES);
  const [customers, territories, areas] = await Promise.all([
    rowsOf<Pin>(customersIn(db, box)),
    rowsOf<Territory>(overlapping(db.collectionGroup("territories"), box)),
    rowsOf<WatchArea>(overlapping(db.collectionGroup("watchAreas"), box)),
  ]);
  if (customers.length + territories.length + areas.length === 0) return [];

  const signals = await signalsOf(db, storm);
  return [
    ...pointsUnder(signals, customers).map(({ workspaceId, scopes }): Stake => {
      return { touched: "customer", name: "", workspaceId, scopes };
    }),
    ...territories
      .filter((row) => reaches(signals, outlineOf(row), row.bounds))
      .map(({ id, name, workspaceId }): Stake => {
        return {
          touched: "territory",
          name,
          workspaceId,
          scopes: [territoryToken(id)],
        };
      }),
    ...areas
      .filter((area) =>
        footprintOf(signals).some(
          ({ signal }) => distanceMiles(area, signal.geometry) <= area.miles,
        ),
      )
      .map(({ name, workspaceId }): Stake => {
        return {
          touched: "watch_area",
          name,
          workspaceId,
          scopes: [WHOLE_TOKEN],
        };
      }),
  ];
}
