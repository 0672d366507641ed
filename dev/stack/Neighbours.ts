import { mkdir, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { serveBasemap } from "../basemap";
import type { PreviewSettings } from "../PreviewSettings";
import { serveMedia } from "../standIns/server/MediaServer";
import { serveWeather, weatherEnv } from "../weather";
import { PROJECT_ID } from "./Emulators";
import { startInbox } from "./Inbox";
import { LOOPBACK, listen } from "./Listen";
import type { Ports } from "./Ports";
import type { Keep } from "./Tool";

/** It guards nothing but sample data on this machine. */
const SECRET = "the-sample-secret-of-a-development-run";

export type NeighbourOptions = {
  folder: string;
  ports: Ports;
  host?: string;
  projectId?: string;
  clockOffsetMs?: number;
  /** "live", or a folder of real files. Without it, the sample storms. */
  weather?: string;
  tiles?: string;
};

/** How the server and the app each find the rest of a local run. */
export type Stack = {
  env: Record<string, string>;
  preview: PreviewSettings;
  inboxAddress: string;
};

async function startWeather(
  keep: Keep,
  { folder, ports, weather, clockOffsetMs = 0 }: NeighbourOptions,
): Promise<Stack["env"]> {
  // The samples keep the date of the first run, or each day would add a copy.
  const marker = path.join(folder, "first-run");
  await writeFile(marker, "", { flag: "a" });
  const { mtime: firstRun } = await stat(marker);
  const isPinned = !weather && clockOffsetMs === 0;
  const replay = serveWeather(() => ({
    folder: weather ?? null,
    now: isPinned ? firstRun : new Date(Date.now() + clockOffsetMs),
  }));
  const { address } = keep(await listen(replay, ports.weather));
  if (!weather) return weatherEnv("sample", address);
  return weatherEnv(weather === "live" ? "live" : "folder", address);
}

/** Starts the servers beside the emulators: mail, media, weather and basemap. */
export async function startNeighbours(
  keep: Keep,
  options: NeighbourOptions,
): Promise<Stack> {
  const { folder, ports, host = LOOPBACK, clockOffsetMs = 0 } = options;
  const { projectId = PROJECT_ID, tiles = null } = options;
  await mkdir(folder, { recursive: true });
  const files = { folder: path.join(folder, "media"), secret: SECRET };
  const media = keep(await listen(serveMedia(files), ports.media, host));
  const basemap = keep(await listen(serveBasemap(), ports.basemap, host));

  return {
    env: {
      ...(await startWeather(keep, options)),
      CODE_SECRET: SECRET,
      SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
      MAIL_FROM: "hailstep@example.com",
      DEV_PROJECT_ID: projectId,
      DEV_CLOCK_OFFSET_MS: String(clockOffsetMs),
      DEV_MEDIA_FOLDER: files.folder,
      DEV_MEDIA_ADDRESS: media.address,
    },
    preview: {
      projectId,
      host,
      ports,
      clockOffsetMs,
      basemapAddress: basemap.address,
      tiles,
    },
    inboxAddress: await startInbox(keep, folder, ports),
  };
}
