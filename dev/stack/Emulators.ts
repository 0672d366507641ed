import { createWriteStream, existsSync } from "node:fs";
import { copyFile, mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { LOOPBACK } from "./Listen";
import type { Ports } from "./Ports";
import { requireEmulators, startProgram } from "./Programs";
import type { Program } from "./Programs";
import { fromRoot } from "./Tool";
import type { Keep } from "./Tool";

export const PROJECT_ID = "demo-hailstep";

const BRIEF_JAVA = "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xms1g";

export type EmulatorOptions = {
  /** Holds the run's configuration, logs and saved data. */
  folder: string;
  ports: Ports;
  host?: string;
  /** Also runs the functions that are in `<folder>/functions`. */
  withFunctions?: boolean;
  /** Runs them in turn in one process, which spares each its own cold start. */
  inOneProcess?: boolean;
  /** Tunes Java for a run of minutes, in which its best compiler never pays off. */
  isBrief?: boolean;
  keepsData?: boolean;
  onLine?(line: string): void;
};

async function writeConfiguration(options: EmulatorOptions): Promise<void> {
  const { folder, ports, host = LOOPBACK } = options;
  const names = ["auth", "functions", "eventarc", "tasks"] as const;
  const configuration = {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions", runtime: "nodejs22" },
    emulators: {
      ...Object.fromEntries(names.map((n) => [n, { host, port: ports[n] }])),
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreSocket,
      },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  const write = (name: string, content: object): Promise<void> =>
    writeFile(path.join(folder, name), JSON.stringify(content));
  await mkdir(path.join(folder, "configstore"), { recursive: true });
  await write("firebase.json", configuration);
  // The CLI's own settings for this run: no account, and a message of the day
  // that counts as fetched, so that it asks no outside host for one.
  await write("configstore/firebase-tools.json", {
    motd: { fetched: Date.now() },
  });
  await copyFile(
    fromRoot("firestore.rules"),
    path.join(folder, "firestore.rules"),
  );
}

/** Starts the emulators, and points this process and its children at them. */
export async function startEmulators(
  keep: Keep,
  options: EmulatorOptions,
): Promise<Program> {
  const { folder, ports, host = LOOPBACK, keepsData } = options;
  requireEmulators();
  await writeConfiguration(options);

  const only = `auth,firestore${options.withFunctions ? ",functions" : ""}`;
  const args = ["emulators:start", "--project", PROJECT_ID, "--only", only];
  if (options.inOneProcess)
    args.push("--inspect-functions", `${ports.inspector}`);
  if (keepsData) args.push("--export-on-exit", "data");
  if (existsSync(path.join(folder, "data"))) args.push("--import", "data");
  const emulators = keep(
    startProgram("firebase", args, {
      cwd: folder,
      env: {
        XDG_CONFIG_HOME: folder,
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        // Lists the functions through a file, and not a port open to the network.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        ...(options.isBrief && { JDK_JAVA_OPTIONS: BRIEF_JAVA }),
      },
      stdio: ["ignore", "pipe", "pipe"],
    }),
  );

  const logFile = path.join(folder, "emulators.log");
  const log = createWriteStream(logFile);
  await new Promise<void>((resolve, reject) => {
    const fail = (): void =>
      reject(new Error(`The emulators did not start: see ${logFile}.`));
    emulators.ended.then(fail, reject);
    for (const input of [emulators.child.stdout, emulators.child.stderr]) {
      if (!input) continue;
      createInterface({ input }).on("line", (coloured) => {
        const line = stripVTControlCharacters(coloured);
        log.write(`${line}\n`);
        options.onLine?.(line);
        if (line.includes("Failed to load function definition")) fail();
        if (line.includes("All emulators ready")) resolve();
      });
    }
  });
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
  return emulators;
}
