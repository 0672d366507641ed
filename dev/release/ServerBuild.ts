import { bundleFunctions } from "@hailstep/functions/build/BundleFunctions";
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { PROJECT_ID } from "../stack/Emulators";
import { fromRoot } from "../stack/Tool";
import { assertNothingFromDev } from "./Sources";

const run = promisify(execFile);

/** Builds the production functions into a folder, and installs them there. */
export async function installServer(folder: string): Promise<void> {
  const entry = fromRoot("apps/functions/src/index.ts");
  assertNothingFromDev("The server", await bundleFunctions(entry, folder));
  const flags = ["--no-offline", "--prefer-offline", "--no-audit", "--no-fund"];
  await run("npm", ["install", ...flags], { cwd: folder });
}

/** A function that starts with a wrong setting stops, and names the setting. */
export async function checkSettings(
  folder: string,
  settings: Record<string, string>,
): Promise<void> {
  const start = (wrong: object): Promise<unknown> =>
    run(process.execPath, ["-e", 'require("./index.js").reviveJobs.run({})'], {
      cwd: folder,
      env: {
        ...process.env,
        GCLOUD_PROJECT: PROJECT_ID,
        ...settings,
        ...wrong,
      },
    });
  for (const name of ["CODE_SECRET", "SMTP_URL", "MEDIA_SECRET_KEY"]) {
    const message = new RegExp(`The setting ${name} is missing`);
    await assert.rejects(start({ [name]: undefined }), message);
  }
  await assert.rejects(
    start({ MEDIA_URL: "http://media.invalid" }),
    /MEDIA_URL is wrong: plain HTTP is allowed only on loopback/,
  );
}
