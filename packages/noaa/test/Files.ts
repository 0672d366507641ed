import { readFileSync } from "node:fs";
import { sharedPath } from "../../../test/sharedData";
import {
  spcText,
  stormEventsFile,
  stormEventsName,
} from "../../../dev/weather/Formats";
import { meshFile } from "../../../dev/weather/MeshFormat";
import { WeatherArchive } from "../src";

export const file = (name, content) => ({
  name,
  bytes: Buffer.from(content),
  retrievedAt: "2026-06-01T00:00:00.000Z",
  isSample: false,
});

export const sharedFile = (...parts) =>
  file(parts.at(-1), readFileSync(sharedPath(...parts)));
export const sharedJson = (...parts) =>
  JSON.parse(readFileSync(sharedPath(...parts), "utf8"));

export async function archiveOf(...files) {
  const archive = new WeatherArchive();
  for (const one of files) await archive.add(one);
  return archive;
}
export const mapOf = async (...files) => (await archiveOf(...files)).onMap();

export const report = (more = {}) => ({
  id: 1,
  hazard: "hail",
  magnitude: 1.75,
  lat: 35.4,
  lng: -97.5,
  at: "2026-05-06T23:00:00.000Z",
  ...more,
});

export const spc = (reports, date = "260506") =>
  file(`${date}_rpts_filtered.csv`, spcText(reports));

export const events = (reports, issuedOn = "2026-09-01") =>
  file(stormEventsName(2026, issuedOn), stormEventsFile(reports));

/** Each character is a cell: a dot has no hail, and a digit that many inches. */
export const mesh = (picture, minutes, endedAt) => {
  const rows = picture.map((row) =>
    [...row].map((cell) => (cell === "." ? -1 : cell * 25.4)),
  );
  return file(
    "mesh.grib2.gz",
    meshFile({ north: 35.505, west: -97.505, rows }, minutes, endedAt),
  );
};
