import { readSettings } from "@hailstep/functions/src/core";
import type { Env, Services } from "@hailstep/functions/src/core";
import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { z } from "zod";
import { createConsoleNotifier } from "./ConsoleNotifier";
import { createDiskMediaStore } from "./DiskMediaStore";

const settingsSchema = z.object({
  DEV_CLOCK_OFFSET_MS: z.coerce.number().default(0),
  DEV_MEDIA_FOLDER: z.string(),
  DEV_MEDIA_ADDRESS: z.url(),
  CODE_SECRET: z.string(),
});

/** What stands in for the server's services on the emulators. */
export function createDevServices(env: Env, appName?: string): Services {
  // The emulator lists the functions before it hands them their settings.
  const settings = once(() => readSettings(settingsSchema, env));
  const options = {
    projectId: env.DEV_PROJECT_ID,
    // Without an account named, the SDK asks the cloud metadata address for one.
    serviceAccountId: "emulator@example.invalid",
  };
  return {
    app: initializeApp(options, appName),
    env,
    secrets: [],
    now: () => new Date(Date.now() + settings().DEV_CLOCK_OFFSET_MS),
    createMediaStore: () =>
      createDiskMediaStore({
        folder: settings().DEV_MEDIA_FOLDER,
        address: settings().DEV_MEDIA_ADDRESS,
        secret: settings().CODE_SECRET,
      }),
    createNotifier: createConsoleNotifier,
  };
}
