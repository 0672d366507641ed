import { FORMAT } from "@hailstep/domain";
import type { HailGrid } from "@hailstep/noaa";
import type { Server } from "../../core";

/**
 * Keeps an hour's hail cells, and gives its storm day's hours so far. There is
 * one document for each hour of the clock, which the next day writes over.
 */
export async function keepHour(
  { db }: Server,
  hour: HailGrid,
): Promise<HailGrid[]> {
  const hours = db.collection("radarHours");
  await hours
    .doc(String(new Date(hour.endedAt).getUTCHours()))
    .set({ format: FORMAT, day: hour.day, grid: JSON.stringify(hour) });
  const { docs } = await hours.where("day", "==", hour.day).get();
  return docs.map((stored) => JSON.parse(stored.get("grid")) as HailGrid);
}
