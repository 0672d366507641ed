import { cellOf } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { range } from "es-toolkit";
import { z } from "zod";
import { idSchema } from "./Fields";

export const userToken = (userId: string): string => `u:${userId}`;
export const territoryToken = (id: string): string => `t:${id}`;
export const cellToken = (cell: string): string => `c:${cell}`;

/** On every row of a table that is small enough to follow whole. */
export const WHOLE_TOKEN = "w:all";
/** On routes, follow-ups and deals that are still open. */
export const OPEN_TOKEN = "w:open";
/** On closed work, by the UTC month of its closing, to load on demand. */
export const monthToken = (time: string): string => `m:${time.slice(0, 7)}`;

/** The first moment of each of the last UTC months, the latest first. */
export function monthStarts(now: Date, months: number): string[] {
  return range(months).map((back) =>
    new Date(
      Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - back),
    ).toISOString(),
  );
}

export function workToken(closedAt: string | null): string {
  return closedAt === null ? OPEN_TOKEN : monthToken(closedAt);
}

/** Where a pin lies. Each row that hangs on the pin carries a copy. */
export const siteSchema = z.strictObject({
  cell: z.string(),
  /** Smallest territory first. */
  territoryIds: z.array(idSchema),
});
export type Site = z.infer<typeof siteSchema>;

export function siteOf(pin: LatLng & { territoryIds: string[] }): Site {
  return { cell: cellOf(pin), territoryIds: pin.territoryIds };
}

export function siteScopes(ownerId: string, site: Site): string[] {
  return [
    userToken(ownerId),
    ...site.territoryIds.map(territoryToken),
    cellToken(site.cell),
  ];
}
