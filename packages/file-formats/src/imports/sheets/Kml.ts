import { kml } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import { noop } from "es-toolkit";
import { FileProblem, parsing } from "../FileProblem";
import { wholeTextOf } from "../Stream";
import type { Stream } from "../Stream";
import { layerSheet } from "./Features";
import type { Sheet } from "./Sheet";

/** ArcGIS and others use these prefixes without declaring them. */
const xmlns = {
  xsi: "http://www.w3.org/2001/XMLSchema-instance",
  gx: "http://www.google.com/kml/ext/2.2",
};

export function kmlSheet(stream: Stream, head: string): Sheet {
  if (!/<(kml|Placemark)\b/.test(head)) throw new FileProblem("file_not_kml");
  const parser = new DOMParser({ xmlns, locator: false, onError: noop });
  const { features } = parsing("KML", () =>
    kml(parser.parseFromString(wholeTextOf(stream), "text/xml")),
  );
  return layerSheet(stream.name, features);
}
