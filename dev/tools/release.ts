import { connectFirebase } from "@hailstep/mobile/src/lib/firebase/Client";
import { omit, pick, pickBy } from "es-toolkit";
import { inMemoryPersistence } from "firebase/auth";
import assert from "node:assert/strict";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  checkDevPhoneBundle,
  checkPhoneBundles,
  checkPhoneConfiguration,
} from "../release/PhoneBuild";
import { checkSettings, installServer } from "../release/ServerBuild";
import { askForDeletion, walkServer } from "../release/ServerJourney";
import { startEmulators } from "../stack/Emulators";
import { functionAddress, writeEnvFile } from "../stack/Functions";
import { startNeighbours } from "../stack/Neighbours";
import { freePorts } from "../stack/Ports";
import { runTool } from "../stack/Tool";
import type { Keep } from "../stack/Tool";
import { connectEmulators } from "../standIns/Emulated";
import { SECRETS } from "@hailstep/functions/src/core";

/** The production bundle, outside the workspace, with no stand-in. */
async function checkServer(keep: Keep): Promise<void> {
  assert(process.env.MEDIA_URL, "It needs an S3 server: use .ci/with-s3.");
  const folder = await mkdtemp(path.join(tmpdir(), "hailstep-release-"));
  keep({ stop: () => rm(folder, { recursive: true }) });
  const functions = path.join(folder, "functions");
  const run = { folder, ports: await freePorts(), withFunctions: true };
  const { env, preview, inboxAddress } = await startNeighbours(keep, run);
  const settings = {
    ...pickBy(env, (_, name) => !name.startsWith("DEV_")),
    ...pickBy(process.env, (_, name) => `${name}`.startsWith("MEDIA_")),
  } as Record<string, string>;

  await installServer(functions);
  // The emulator asks Secret Manager for any secret that this file lacks.
  await writeEnvFile(`${functions}/.secret.local`, pick(settings, SECRETS));
  await writeEnvFile(`${functions}/.env.local`, omit(settings, SECRETS));
  await startEmulators(keep, { ...run, isBrief: true });
  await checkSettings(functions, settings);

  const client = connectEmulators(preview, (options) =>
    connectFirebase(options, inMemoryPersistence),
  );
  const confided = await walkServer(client, inboxAddress);
  await askForDeletion(functionAddress(preview, "deleteMyData"));
  const log = await readFile(path.join(folder, "emulators.log"), "utf8");
  assert.deepEqual(
    confided.filter((text) => log.includes(text)),
    [],
  );
}

const CHECKS = {
  configuration: checkPhoneConfiguration,
  phones: checkPhoneBundles,
  "dev-phone": checkDevPhoneBundle,
  server: checkServer,
};

// Usage: release.ts [CHECK…]
runTool(async (keep) => {
  const chosen = process.argv.slice(2);
  for (const [name, check] of Object.entries(CHECKS)) {
    if (chosen.length > 0 && !chosen.includes(name)) continue;
    await check(keep);
    console.log(`Release check passed: ${name}`);
  }
});
