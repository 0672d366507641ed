import { attempt, isPlainObject } from "es-toolkit";
import { FileProblem, parsing } from "../FileProblem";
import { checkUnpackedSize, textOf, wholeTextOf } from "../Stream";
import type { Piece, Stream } from "../Stream";
import { featureSheet, layerSheet } from "./Features";
import type { NumberedFeature } from "./Features";
import type { Sheet } from "./Sheet";

/** A line that is not JSON gives a row with nothing in it, which is reported. */
function parseLine(text: string): unknown {
  return attempt(() => JSON.parse(text.replace(/^[\0- ]+/, "")))[1];
}

function* linesOf(stream: Stream): Iterable<Piece<NumberedFeature[]>> {
  let rest = "";
  let line = 0;
  const parse = (lines: string[]): NumberedFeature[] =>
    lines.flatMap((text) => {
      line++;
      return text.trim() ? [{ line, feature: parseLine(text) }] : [];
    });
  for (const { data, share } of textOf(stream)) {
    const lines = data.split("\n");
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? "";
    checkUnpackedSize(rest.length);
    yield { data: parse(lines), share };
  }
  yield { data: parse([rest]), share: 1 };
}

function featuresIn(json: unknown): unknown[] {
  if (Array.isArray(json)) return json;
  if (!isPlainObject(json)) throw new FileProblem("file_not_geojson");
  if (Array.isArray(json.features)) return json.features;
  if ("geometry" in json || "coordinates" in json) return [json];
  throw new FileProblem("file_not_geojson");
}

/** A feature to a line, as OpenAddresses publishes them, is streamed. */
export function geoJsonSheet(stream: Stream, head: string): Sheet {
  const [first = "", second = ""] = head.trim().split(/\s*\n\s*/, 2);
  if (second.includes("{") && parseLine(first)) {
    return featureSheet(stream.name, () => linesOf(stream));
  }
  const json = parsing("GeoJSON", () => JSON.parse(wholeTextOf(stream)));
  return layerSheet(stream.name, featuresIn(json));
}
