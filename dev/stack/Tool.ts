import path from "node:path";
import type { Running } from "./Listen";

/** npm runs each script from the project's root. */
export function fromRoot(...parts: string[]): string {
  return path.resolve(...parts);
}

/** Keeps every tool from calling an outside host or a metadata address. */
const GUARDS = {
  METADATA_SERVER_DETECTION: "none",
  AWS_EC2_METADATA_DISABLED: "true",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Stops Expo from downloading React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: "1",
  // These two stop the Firebase CLI's version checks.
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
};

/** Hands over something that has started, to be stopped when the tool ends. */
export type Keep = <Started extends Running>(started: Started) => Started;

/**
 * Runs a command-line tool under the guards. However it ends, what it started
 * is stopped, last first. An error is one line, and exit code 1.
 */
export function runTool(main: (keep: Keep) => Promise<unknown>): void {
  Object.assign(process.env, GUARDS);
  const running: Running[] = [];
  let isEnding = false;

  async function end(code: typeof process.exitCode): Promise<void> {
    if (isEnding) return;
    isEnding = true;
    while (running.length > 0) await running.pop()?.stop().catch(console.error);
    process.stdout.write("", () => process.exit(code));
  }

  function fail(error: unknown): void {
    if (!isEnding)
      console.error(error instanceof Error ? error.message : error);
    void end(1);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void end(130));
  }
  process.on("uncaughtException", fail);
  main((started) => {
    running.push(started);
    return started;
  }).then(() => end(process.exitCode), fail);
}
