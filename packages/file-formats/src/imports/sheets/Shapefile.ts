import type Shp from "shpjs";
import type { Zip } from "../Archives";
import { FileProblem, parsing } from "../FileProblem";
import { layerSheet } from "./Features";
import type { Sheet } from "./Sheet";

/**
 * The library's ES module imports an unzipper that has no build for React
 * Native. Its CommonJS entry holds all that it needs, but expects `self`.
 */
function loadParser(): typeof Shp {
  (globalThis as { self?: unknown }).self ??= globalThis;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("shpjs");
}

/** Its coordinates are turned into degrees by the projection in its `.prj`. */
export function shapefileSheet(zip: Zip, name: string): Sheet {
  const stem = name.slice(0, -"shp".length).toLowerCase();
  const names = ["shp", "dbf", "prj", "cpg"].map((ending) =>
    zip.names.find((other) => other.toLowerCase() === stem + ending),
  );
  const files = zip.unpack((other) => names.includes(other));
  // The typings ask for Node's buffers. The library takes any bytes.
  const [shp, dbf, prj, cpg] = names.map((n) => files[n ?? ""] as Buffer);
  if (!shp || !dbf) throw new FileProblem("file_shapefile_parts");

  const { combine, parseShp, parseDbf } = loadParser();
  const { features } = parsing("Shapefile", () =>
    combine([parseShp(shp, prj), parseDbf(dbf, cpg as Buffer)]),
  );
  return layerSheet(name, features);
}
