import { addressBlocksIn, housesOf } from "@hailstep/domain";
import type { House } from "@hailstep/domain";
import { countCellsIn, isInBounds } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { useCallback, useMemo } from "react";
import { lookUpHouse } from "../../lib/addresses/Lookup";
import { useCellRows, useReplica } from "../sync";

/** A view of more map cells than this is past street zoom. */
const MAX_CELLS = 16;

/** The address book's houses in a box, which are fetched as far as need be. */
export function useHousesIn(
  bounds: Bounds | null | undefined,
): readonly House[] {
  const box = bounds && countCellsIn(bounds) <= MAX_CELLS ? bounds : null;
  const { rows } = useCellRows("addressCells", box ? addressBlocksIn(box) : []);
  return useMemo(
    () =>
      box
        ? rows.flatMap((row) =>
            housesOf(row).filter((house) => isInBounds(box, house)),
          )
        : [],
    [rows, box],
  );
}

/** The house whose roof a point is on. It never waits for the network. */
export function useAddressLookup(): (
  point: LatLng,
) => Promise<House | undefined> {
  const replica = useReplica();
  return useCallback((point) => lookUpHouse(replica, point), [replica]);
}
