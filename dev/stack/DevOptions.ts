import { statSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { LOOPBACK } from "./Listen";

export type DevOptions = {
  forPhone: boolean;
  host: string;
  clockOffsetMs: number;
  weather?: string;
  tiles?: string;
  /** Each kind of weather keeps its own data, so samples never mix with real. */
  dataName: string;
};

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === "IPv4" && !face.internal);
  if (!found) throw new Error("--phone needs a local network, and found none.");
  return found.address;
}

function clockOffsetTo(today: string): number {
  if (!z.iso.date().safeParse(today).success) {
    throw new Error(`--today takes a date such as 2024-05-29, not "${today}".`);
  }
  // Midday or afternoon of that date in every US time zone.
  return Date.parse(`${today}T20:00:00Z`) - Date.now();
}

function weatherFolder(given: string): string {
  const folder = path.resolve(process.env.INIT_CWD ?? ".", given);
  if (statSync(folder, { throwIfNoEntry: false })?.isDirectory()) return folder;
  throw new Error(
    `--weather takes "live" or a folder, and ${given} is neither.`,
  );
}

export function readDevOptions(args: string[]): DevOptions {
  const text = { type: "string" } as const;
  const {
    phone = false,
    host,
    today,
    weather,
    tiles,
  } = parseArgs({
    args,
    options: {
      phone: { type: "boolean" },
      host: text,
      today: text,
      weather: text,
      tiles: text,
    },
  }).values;
  const isFolder = weather !== undefined && weather !== "live";
  const kind = isFolder ? "replay" : (weather ?? "sample");
  return {
    forPhone: phone,
    host: host ?? (phone ? networkAddress() : LOOPBACK),
    clockOffsetMs: today === undefined ? 0 : clockOffsetTo(today),
    weather: isFolder ? weatherFolder(weather) : weather,
    tiles,
    dataName: today ? `${kind}-${today}` : kind,
  };
}
