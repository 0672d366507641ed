import type { LatLng } from "@hailstep/geo";
import { v5 as uuidFromName } from "uuid";
import type { Door } from "../core";
import type { Placement } from "../territories";
import type { Pin } from "./Pin";

const HOUSE_NAMESPACE = "5d0c7f0e-6a43-4d0b-9d6e-3f1b8c2a7e54";

/** The id of an address-book house's pin: the same on every device. */
export function housePinId(house: LatLng & { address: string }): string {
  const place = `${house.lat.toFixed(6)},${house.lng.toFixed(6)}`;
  return uuidFromName(
    `${place},${house.address.toLowerCase().replace(/[^a-z0-9]/g, "")}`,
    HOUSE_NAMESPACE,
  );
}

export function isHousePin(
  pinId: string,
  { address, ...place }: Door,
): boolean {
  return address !== null && housePinId({ ...place, address }) === pinId;
}

type PinStart = Placement &
  Pick<
    Pin,
    "id" | "workspaceId" | "lat" | "lng" | "address" | "createdBy" | "createdAt"
  >;

export function newPin(start: PinStart & Partial<Pin>): Pin {
  return {
    accuracy: null,
    status: "new",
    updatedAt: start.createdAt,
    version: 0,
    changedOn: null,
    contact: null,
    lead: null,
    knocks: [],
    joinedBy: [],
    openFollowUps: 0,
    photoCount: 0,
    doNotKnock: false,
    wasCustomer: false,
    ...start,
  };
}
