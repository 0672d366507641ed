import { spawn, spawnSync } from "node:child_process";
import type { ChildProcess, SpawnOptions } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { attempt } from "es-toolkit";
import type { Running } from "./Listen";
import { fromRoot } from "./Tool";

/** Long enough for the emulators to save their data. */
const STOP_MS = 60_000;

const CHROMIUM_NAMES = [
  // It draws no window around a page, and so opens one in two thirds of the time.
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function findProgram(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  return names
    .flatMap((name) => folders.map((folder) => path.resolve(folder, name)))
    .find(existsSync);
}

export function requireEmulators(): void {
  // macOS has a `java` even with no runtime installed, so it has to be run.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new Error("Java is missing: install Java 17 or newer.");
  }
  if (!findProgram("firebase")) {
    throw new Error(
      "The Firebase CLI is missing: run `npm install -g firebase-tools@14`.",
    );
  }
}

export function requireChromium(): string {
  const { CHROMIUM } = process.env;
  const found = findProgram(...(CHROMIUM ? [CHROMIUM] : CHROMIUM_NAMES));
  if (found) return found;
  throw new Error("Chromium is missing: install it, or name it in CHROMIUM.");
}

/** A program that one of the project's packages installs. */
export function installed(name: string): string {
  return fromRoot("node_modules", ".bin", name);
}

export type Program = Running & {
  child: ChildProcess;
  /** Resolves with its exit code. */
  ended: Promise<number>;
};

/**
 * Starts a program in a process group of its own, so that Ctrl-C reaches it
 * once, through `stop`: a second one makes the emulators skip saving.
 */
export function startProgram(
  command: string,
  args: string[],
  {
    env,
    ...options
  }: Pick<SpawnOptions, "cwd" | "stdio"> & {
    env?: Record<string, string>;
  } = {},
): Program {
  const child = spawn(command, args, {
    stdio: ["ignore", "inherit", "inherit"],
    ...options,
    env: { ...process.env, ...env },
    detached: true,
  });
  const ended = new Promise<number>((resolve, reject) => {
    child.on("exit", (code) => resolve(code ?? 1)).on("error", reject);
  });
  return {
    child,
    ended,
    async stop() {
      child.kill("SIGINT");
      await Promise.race([ended, sleep(STOP_MS, null, { ref: false })]);
      // Whatever it left behind. An empty group is the usual case.
      attempt(() => child.pid && process.kill(-child.pid, "SIGKILL"));
    },
  };
}

export async function untilAnswering(
  { child }: Program,
  address: string,
  failure: string,
): Promise<void> {
  while (!(await fetch(address).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(failure);
    await sleep(200);
  }
}
