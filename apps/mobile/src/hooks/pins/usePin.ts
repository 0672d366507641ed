import type { Pin } from "@hailstep/domain";
import { compact } from "es-toolkit";
import { useFollowDoors, usePinRows, useRow } from "../sync";

/**
 * A pin, with all that hangs on it kept current. An admin's phone that lacks it
 * finds its cell from the deal, follow-up or route that led here.
 */
export function usePin(pinId: string): { pin?: Pin; isLoading: boolean } {
  const { row: pin, isLoading } = useRow("pins", pinId);
  const [deal] = usePinRows("deals", pinId).rows;
  const [followUp] = usePinRows("followUps", pinId).rows;
  const [route] = usePinRows("routes", pinId).rows;
  const door = pin ?? deal?.door ?? followUp?.door ?? route?.doors[pinId];
  useFollowDoors(compact([door]));
  return { pin, isLoading };
}
