import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { diskFile } from "../../../../../dev/imports/DiskFile";
import { describeWithShared, sharedPath } from "../../../../../test/sharedData";
import { readFile } from "./Samples";

describeWithShared("geo", "real files", () => {
  const manifest = readFileSync(sharedPath("geo/MANIFEST.tsv"), "utf8");
  const files = Papa.parse(manifest, {
    header: true,
    skipEmptyLines: true,
  }).data;

  test.each(files)("$file gives the manifest's rows", async (entry) => {
    const { kind, rows } = await readFile(
      diskFile(sharedPath("geo/files", entry.file)),
    );
    expect([kind, rows.filter((row) => !row.reason).length]).toEqual([
      entry.expect,
      Number(entry.rows),
    ]);
    const [{ door, name, polygon, ...first }] = rows;
    const [lng, lat] = polygon?.coordinates[0][0] ?? [first.lng, first.lat];
    expect([door?.address ?? name, lat.toFixed(6), lng.toFixed(6)]).toEqual([
      entry.first_address,
      entry.first_lat,
      entry.first_lng,
    ]);
  });
});
