import { MAX_CORNERS } from "@hailstep/domain";
import {
  areaOfParts,
  boundsAround,
  closeRing,
  partsOf,
  simplifyArea,
  toLatLng,
} from "@hailstep/geo";
import type { Area, LatLng, Ring } from "@hailstep/geo";
import { footprintOf } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import { range } from "es-toolkit";

const CORNERS = 24;

function ringAround({ lat, lng }: LatLng, miles: number): Ring {
  const { north, east } = boundsAround({ lat, lng }, miles);
  return closeRing(
    range(CORNERS).map((corner) => {
      const angle = (2 * Math.PI * corner) / CORNERS;
      return [
        lng + (east - lng) * Math.cos(angle),
        lat + (north - lat) * Math.sin(angle),
      ];
    }),
  );
}

/** A storm's swaths and the ground around its reports. The parts may overlap. */
export function groundUnder(signals: readonly Signal[]): Area | null {
  const ground = areaOfParts(
    footprintOf(signals).flatMap(({ signal: { geometry }, reach }) =>
      geometry.type === "Point"
        ? [[ringAround(toLatLng(geometry.coordinates), reach)]]
        : partsOf(geometry),
    ),
  );
  return ground && simplifyArea(ground, MAX_CORNERS);
}
