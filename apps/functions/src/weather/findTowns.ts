import { searchTowns } from "@hailstep/places";
import type { Handler } from "../core";

const MOST_TOWNS = 6;

export const findTowns: Handler<"findTowns"> = async ({ text, timeZone }) => ({
  towns: searchTowns(text, timeZone, MOST_TOWNS),
});
