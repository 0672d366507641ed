import { compact, once } from "es-toolkit";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { bundleScript } from "../../bench/support/Processes";
import type { Findings } from "./runSchedules";
import type { Sabotage } from "./Schedule";

const script = once(() => bundleScript("dev/simulation/runSchedules.ts"));

/** Runs schedules in a process of their own, where they are five times as fast as in Jest. */
export async function simulate(
  firstSeed: number,
  count: number,
  sabotage?: Sabotage,
): Promise<Findings> {
  const args = [await script(), `${firstSeed}`, `${count}`, sabotage];
  const { stdout } = await promisify(execFile)(process.execPath, compact(args));
  return JSON.parse(stdout) as Findings;
}
