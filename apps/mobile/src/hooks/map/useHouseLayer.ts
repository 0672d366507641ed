import { unpinnedHouses } from "@hailstep/domain";
import type { House, Stop } from "@hailstep/domain";
import { useMemo } from "react";
import type { MapDot } from "../../lib/map/Hits";
import { MapColours } from "../../lib/map/Marks";
import { isAtRoofs } from "../../lib/map/Viewport";
import type { Viewport } from "../../lib/map/Viewport";
import { useHousesIn } from "../addresses";
import { usePinsIn } from "../pins";

const NO_STOPS: Stop[] = [];

/** The address book's houses that have no pin or stop, whatever the filters hide. */
export function useHouseLayer(
  viewport: Viewport | null,
  stops: readonly Stop[] = NO_STOPS,
): (MapDot & House)[] {
  const box = viewport && isAtRoofs(viewport) ? viewport.bounds : null;
  const houses = useHousesIn(box);
  const { rows: pins } = usePinsIn(houses.length > 0 ? box : null);
  return useMemo(
    () =>
      unpinnedHouses(houses, [...pins, ...stops]).map((house) => ({
        ...house,
        id: `${house.address} ${house.lat} ${house.lng}`,
        colour: MapColours.white,
      })),
    [houses, pins, stops],
  );
}
