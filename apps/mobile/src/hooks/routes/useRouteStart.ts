import { outermost } from "@hailstep/domain";
import type { Stop } from "@hailstep/domain";
import { haversineMiles } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { findPosition } from "../../lib/Location";

/** Someone further than this from the doors is planning, not setting out. */
const SETTING_OUT_MILES = 10;

export type RouteStart = {
  point: LatLng | undefined;
  isHere: boolean;
  /** The stop that the route starts at, unless it starts here. */
  pin: Stop | undefined;
  hasNoLocation: boolean;
  startHere(): void;
  startAt(pinId: string): void;
};

/** The phone's location or a pin. With no location it is always a pin. */
export function useRouteStart(stops: readonly Stop[]): RouteStart {
  const [chosen, choose] = useState<{ pinId?: string }>();
  const { data: here, refetch } = useQuery({
    queryKey: ["routeStart"],
    queryFn: () => findPosition(),
    gcTime: 0,
    staleTime: Infinity,
  });
  const pin = useMemo(
    () => stops.find(({ id }) => id === chosen?.pinId) ?? outermost(stops),
    [stops, chosen],
  );
  const isNear = here && pin && haversineMiles(here, pin) < SETTING_OUT_MILES;
  const from = (chosen ? !chosen.pinId : isNear) && here ? here : pin;

  return {
    point: from && { lat: from.lat, lng: from.lng },
    isHere: from !== pin,
    pin,
    hasNoLocation: here === null,
    startHere() {
      choose({});
      void refetch();
    },
    startAt: (pinId) => choose({ pinId }),
  };
}
