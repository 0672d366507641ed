import { memoize, once, sortBy } from "es-toolkit";
import { readFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { spcText } from "./Formats";
import type { Holdings } from "./Holdings";

function alertsIn(file: string): object[] {
  const text = readFileSync(file, "utf8");
  if (!text.includes('"wx:Alert"')) return [];
  const page = JSON.parse(text) as { features?: object[] };
  return page.features ?? [page];
}

/** The real files anywhere under a folder. Of two with one name, the larger. */
export const folderHoldings = memoize((folder: string): Holdings => {
  const found = readdirSync(folder, { recursive: true, encoding: "utf8" })
    .map((name) => path.join(folder, name))
    .map((file) => ({ file, stats: statSync(file) }))
    .filter(({ stats }) => stats.isFile());
  const files = new Map(
    sortBy(found, [({ stats }) => stats.size]).map(({ file }) => [
      path.basename(file),
      file,
    ]),
  );
  const read = (...names: string[]): Buffer | undefined => {
    const file = names.map((name) => files.get(name)).find(Boolean);
    return file ? readFileSync(file) : undefined;
  };

  return {
    eventFiles: () =>
      [...files.keys()].filter((name) =>
        name.startsWith("StormEvents_details"),
      ),
    events: read,
    spc(date) {
      const part = (hazard: string): string | undefined =>
        read(
          ...["_rpts_filtered", "_rpts", ""].map(
            (list) => `${date}${list}${hazard}.csv`,
          ),
        )?.toString();
      return part("") ?? [spcText([]), part("_wind"), part("_hail")].join("");
    },
    mesh: (name) => read(name, name.replace(/\.gz$/, "")),
    alerts: once(() =>
      [...files.values()]
        .filter((f) => /\.(json|txt)$/.test(f))
        .flatMap(alertsIn),
    ),
  };
});
