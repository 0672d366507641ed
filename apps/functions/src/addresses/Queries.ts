import { territoryFinder } from "@hailstep/domain";
import type { Placement } from "@hailstep/domain";
import { cellOf, enclosingCells } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { chunk, uniq, uniqBy } from "es-toolkit";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { StoreView } from "../rows";

const MAX_ALTERNATIVES = 30;

/** The documents that match any of these values, however many they are. */
export async function matchingAny(
  values: readonly string[],
  query: (some: string[]) => Query,
): Promise<QueryDocumentSnapshot[]> {
  const found = await Promise.all(
    chunk(uniq(values), MAX_ALTERNATIVES).map((some) => query(some).get()),
  );
  return uniqBy(
    found.flatMap(({ docs }) => docs),
    ({ id }) => id,
  );
}

/** Places any of these points among the territories. */
export async function placerOf(
  view: StoreView,
  points: readonly LatLng[],
): Promise<(point: LatLng) => Placement> {
  const cells = uniq(points.flatMap((point) => enclosingCells(cellOf(point))));
  const near = await view.resolve(() =>
    cells.flatMap((cell) => view.find("territories", cell)),
  );
  return territoryFinder(uniq(near));
}
