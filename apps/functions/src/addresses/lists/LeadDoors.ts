import {
  SAME_DOOR_MILES,
  housePinId,
  joinAddress,
  nearestWithin,
  sameDoorFinder,
  splitAddress,
  unitKey,
} from "@hailstep/domain";
import type { Door, House, Lead, Pin } from "@hailstep/domain";
import { METRES_PER_MILE, boundsAround } from "@hailstep/geo";
import { readAll } from "@hailstep/sync";
import { compact } from "es-toolkit";
import { tableRef } from "../../core";
import type { RowTarget, StoreView } from "../../rows";
import { houseFinder } from "../book/AddressSearch";

/** With no addresses to compare, two points this near are on one roof. */
const ONE_ROOF_MILES = 8 / METRES_PER_MILE;

/** A lead with its door, and the id that a new pin there takes. */
export type PlacedLead = { lead: Lead; door: Door; pinId: string };

/** A flat that the book does not list stands on its building's point. */
function withUnitOf(house: House, address: string): House {
  const parts = splitAddress(house.address);
  const { unit } = splitAddress(address);
  return unitKey(unit) === unitKey(parts.unit)
    ? house
    : { ...house, address: joinAddress({ ...parts, unit }).slice(0, 200) };
}

export async function placeLeads(
  target: RowTarget,
  leads: readonly Lead[],
): Promise<{ placed: PlacedLead[]; unplaced: Lead[] }> {
  const findHouse = await houseFinder(target, leads);
  const placed: PlacedLead[] = [];
  const unplaced: Lead[] = [];
  for (const lead of leads) {
    const { address, place } = lead;
    const found = findHouse(lead);
    const house = found && withUnitOf(found, address ?? "");
    const door = place ? { ...place, address } : house;
    if (!door) {
      unplaced.push(lead);
      continue;
    }
    // With its house's id, it is the pin that an offline rep's tap would make.
    const id = housePinId(house ?? { ...door, address: address ?? "" });
    placed.push({ lead, door, pinId: lead.pinId ?? id });
  }
  return { placed, unplaced };
}

/** The pins that have these leads' ids, or stand near enough to be their doors. */
export async function pinsAround(
  { db, workspace }: RowTarget,
  view: StoreView,
  placed: readonly PlacedLead[],
): Promise<Pin[]> {
  const near = await Promise.all(
    placed.map(({ door }) => {
      const { south, west, north, east } = boundsAround(door, SAME_DOOR_MILES);
      return tableRef(db, workspace.id, "pins")
        .where("lat", ">=", south)
        .where("lat", "<=", north)
        .where("lng", ">=", west)
        .where("lng", "<=", east)
        .get();
    }),
  );
  const taken = near.flatMap(({ docs }) =>
    docs.map((d) => view.take<"pins">(d)),
  );
  const named = await view.resolve(() =>
    readAll(placed, ({ pinId }) => view.get("pins", pinId)),
  );
  return compact([...taken, ...named]);
}

/** The pin that a lead's door has already. */
export function pinOf(
  { lead, door, pinId }: PlacedLead,
  pins: ReadonlyMap<string, Pin>,
  importId: string,
): Pin | undefined {
  // Two exported pins are two doors, as on a duplex, whatever their address.
  const others = [...pins.values()].filter(
    (pin) => !lead.pinId || pin.lead?.importId !== importId,
  );
  const unnamed = others.filter((pin) => !pin.address || !door.address);
  return (
    pins.get(pinId) ??
    sameDoorFinder(others)(door) ??
    nearestWithin(unnamed, door, ONE_ROOF_MILES)
  );
}
