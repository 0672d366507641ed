import { cellOf } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { z } from "zod";
import { WHOLE_TOKEN, onceEach } from "../core";
import type { Table, Tally } from "../core";

/** Coordinates are summed as whole numbers, so that taking one away is exact. */
const SCALE = 1e5;

/**
 * The counts of the 32 map cells that share all but their last character,
 * keyed `<that character>_<what is counted>`.
 */
const cellTotalSchema = z.object({
  id: z.string(),
  counts: z.record(z.string(), z.number()),
});
export type CellTotal = z.infer<typeof cellTotalSchema>;

export const cellTotals: Table<CellTotal> = {
  schema: cellTotalSchema,
  access: { owner: "server", ownerAlters: [], ownerRemoves: false },
  scopes: () => [WHOLE_TOKEN],
  following: "admins",
  backup: "recount",
};

export const cellTally: Tally = {
  pins(pin) {
    const cell = cellOf(pin);
    const last = cell.slice(-1);
    return [
      {
        collection: "cellTotals",
        id: cell.slice(0, -1),
        labels: { scopes: [WHOLE_TOKEN] },
        counts: {
          [`${last}_pins`]: 1,
          [`${last}_unknocked`]: Number(isUnknocked(pin)),
          [`${last}_customers`]: Number(pin.wasCustomer),
          [`${last}_lat`]: Math.round(pin.lat * SCALE),
          [`${last}_lng`]: Math.round(pin.lng * SCALE),
        },
      },
    ];
  },
};

/** Whether a door is still waiting for its first knock. */
export function isUnknocked(pin: {
  status: string;
  doNotKnock: boolean;
}): boolean {
  return pin.status === "new" && !pin.doNotKnock;
}

/** A map cell's counts, placed at the mean of its pins. */
export type CellCount = LatLng & {
  cell: string;
  pins: number;
  unknocked: number;
  customers: number;
};

function readCounts({ id, counts }: CellTotal): readonly CellCount[] {
  return Object.entries(counts)
    .filter(([key, pins]) => key.endsWith("_pins") && pins > 0)
    .map(([key, pins]) => {
      const last = key.charAt(0);
      const sum = (name: string): number => counts[`${last}_${name}`] ?? 0;
      return {
        cell: id + last,
        pins,
        unknocked: sum("unknocked"),
        customers: sum("customers"),
        lat: sum("lat") / SCALE / pins,
        lng: sum("lng") / SCALE / pins,
      };
    });
}

/** Kept for each row, since many screens go through them all at every knock. */
export const cellCountsOf = onceEach(readCounts);
