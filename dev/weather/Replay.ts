import { createHash } from "node:crypto";
import type { RequestListener } from "node:http";
import path from "node:path";
import { folderHoldings } from "./FolderHoldings";
import { stormEventsName } from "./Formats";
import type { Holdings } from "./Holdings";
import { QUIET_GRID, meshFile } from "./MeshFormat";
import { sampleHoldings } from "./SampleHoldings";

/** Without a folder of real files, the sample storms as of `now`. */
type World = { folder: string | null; now: Date };

const MESH_NAME = /_(\d+)min_00\.50_(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)00\./;

function quietMesh(name: string): Buffer | undefined {
  const [, minutes, year, month, day, hour, minute] =
    MESH_NAME.exec(name) ?? [];
  const endedAt = `${year}-${month}-${day}T${hour}:${minute}:00Z`;
  return minutes ? meshFile(QUIET_GRID, Number(minutes), endedAt) : undefined;
}

function listing(holdings: Holdings): string {
  // NCEI's own listing is never empty: it goes back to 1950.
  return [stormEventsName(1950, "2017-01-20"), ...holdings.eventFiles()]
    .map((name) => `<a href="${name}">${name}</a>`)
    .join("\n");
}

function alertsPage(holdings: Holdings, query: URLSearchParams): string {
  const [start, end] = ["start", "end"].map((key) =>
    Date.parse(query.get(key) ?? ""),
  );
  const features = holdings.alerts().filter((feature) => {
    const sent = Date.parse(
      (feature as { properties: { sent: string } }).properties.sent,
    );
    return sent >= Number(start) && sent <= Number(end);
  });
  return JSON.stringify({ type: "FeatureCollection", features });
}

/** A day or an hour that the holdings lack is answered as a quiet one. */
function answer(holdings: Holdings, url: URL): Buffer | string | undefined {
  const name = path.posix.basename(url.pathname);
  switch (url.pathname.split("/")[2]) {
    case "events":
      return name === "events" ? listing(holdings) : holdings.events(name);
    case "spc":
      return holdings.spc(name.slice(0, 6));
    case "radar":
      return holdings.mesh(name) ?? quietMesh(name);
    case "nws":
      return alertsPage(holdings, url.searchParams);
  }
}

/** Answers as NOAA's four hosts do, at the addresses that `weatherEnv` gives. */
export function serveWeather(world: () => World): RequestListener {
  return (request, response) => {
    const { folder, now } = world();
    const holdings = folder ? folderHoldings(folder) : sampleHoldings(now);
    const body = answer(
      holdings,
      new URL(request.url ?? "", "http://localhost"),
    );
    if (body === undefined) return response.writeHead(404).end();
    const etag = `"${createHash("sha1").update(body).digest("hex")}"`;
    if (request.headers["if-none-match"] === etag) {
      return response.writeHead(304).end();
    }
    response.writeHead(200, { etag }).end(body);
  };
}
