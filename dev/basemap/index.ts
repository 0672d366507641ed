import { boundsOfPoints, boundsOverlap, toLatLng } from "@hailstep/geo";
import type { Bounds, LatLng, Position } from "@hailstep/geo";
import { townsIn } from "@hailstep/places";
import { once, uniqBy } from "es-toolkit";
import { readFileSync } from "node:fs";
import type { RequestListener } from "node:http";
import { mesh } from "topojson-client";

export type Basemap = {
  borders: Position[][];
  towns: (LatLng & { name: string })[];
};

const TOWNS_ACROSS = 3;
/** A wider view than this, in degrees, shows only states. */
const COUNTIES_WITHIN = 8;

const ATLASES = {
  counties: require.resolve("us-atlas/counties-10m.json"),
  states: require.resolve("us-atlas/states-10m.json"),
};

function bordersOf(
  layer: keyof typeof ATLASES,
): { line: Position[]; bounds: Bounds }[] {
  const atlas = JSON.parse(readFileSync(ATLASES[layer], "utf8"));
  const lines = mesh(atlas, atlas.objects[layer]).coordinates as Position[][];
  return lines.map((line) => ({
    line,
    bounds: boundsOfPoints(line.map(toLatLng)),
  }));
}

/** One town for each square of a grid over the box. */
function spreadTowns(box: Bounds): Basemap["towns"] {
  const square = (at: number, from: number, to: number): number =>
    Math.floor(((at - from) / (to - from)) * TOWNS_ACROSS);
  return uniqBy(
    townsIn(box),
    ({ lat, lng }) =>
      `${square(lat, box.south, box.north)} ${square(lng, box.west, box.east)}`,
  );
}

/** Answers `?box=south,west,north,east` with the borders and towns in it. */
export function serveBasemap(): RequestListener {
  const counties = once(() => bordersOf("counties"));
  const states = once(() => bordersOf("states"));

  return ({ url = "" }, response) => {
    const asked = new URLSearchParams(url.split("?")[1]).get("box") ?? "";
    const [south = NaN, west = NaN, north = NaN, east = NaN] = asked
      .split(",")
      .map(Number);
    const box = { south, west, north, east };
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (!Object.values(box).every((degrees) => Math.abs(degrees) <= 180)) {
      response.writeHead(400).end("Ask for ?box=south,west,north,east");
      return;
    }
    const isWide = east - west > COUNTIES_WITHIN;
    const basemap: Basemap = {
      borders: (isWide ? states : counties)()
        .filter(({ bounds }) => boundsOverlap(bounds, box))
        .map(({ line }) => line),
      towns: isWide ? [] : spreadTowns(box),
    };
    response.setHeader("Content-Type", "application/json");
    response.end(JSON.stringify(basemap));
  };
}
