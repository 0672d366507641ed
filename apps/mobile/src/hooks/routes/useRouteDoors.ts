import { doorOf } from "@hailstep/domain";
import type { Door, Pin, Stop } from "@hailstep/domain";
import { useMemo } from "react";
import { useFollowDoors, useRows, useRowsById } from "..";

export type RouteDoors = { stops: Stop[]; pins: readonly Pin[] };

/**
 * The doors of these pins that may be knocked. Where the phone lacks a pin, a
 * follow-up's copy of its door serves.
 */
export function useRouteDoors(
  pinIds: readonly string[],
): RouteDoors & { isLoading: boolean } {
  const { rows: pins, isLoading } = useRowsById("pins", pinIds);
  const followUps = useRows("followUps").rows;
  const stops = useMemo(() => {
    const doors = new Map<string, Door | null>(
      followUps.map(({ pinId, door }) => [pinId, door]),
    );
    pins.forEach((pin) =>
      doors.set(pin.id, pin.doNotKnock ? null : doorOf(pin)),
    );
    return pinIds.flatMap((id) => {
      const door = doors.get(id);
      return door ? { id, ...door } : [];
    });
  }, [pinIds, pins, followUps]);
  useFollowDoors(stops, ["pins"]);
  return { stops, pins, isLoading };
}
