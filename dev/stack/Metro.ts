import { build } from "esbuild";
import { openSync } from "node:fs";
import path from "node:path";
import type { PreviewSettings } from "../PreviewSettings";
import { LOOPBACK } from "./Listen";
import { installed, startProgram, untilAnswering } from "./Programs";
import type { Program } from "./Programs";
import { fromRoot } from "./Tool";
import type { Keep } from "./Tool";

type MetroOptions = {
  folder: string;
  port: number;
  preview: PreviewSettings;
  forPhone: boolean;
};

/** Serves the browser preview, or the phone's development entry point. */
export async function startMetro(
  keep: Keep,
  { folder, port, preview, forPhone }: MetroOptions,
): Promise<Program> {
  const logFile = path.join(folder, "metro.log");
  const log = openSync(logFile, "w");
  const reach = preview.host === LOOPBACK ? "--localhost" : "--lan";
  const metro = keep(
    startProgram(installed("expo"), ["start", reach, "--port", String(port)], {
      cwd: fromRoot(forPhone ? "dev/phone" : "dev"),
      env: {
        EXPO_PUBLIC_PREVIEW: JSON.stringify(preview),
        REACT_NATIVE_PACKAGER_HOSTNAME: preview.host,
        // Metro binds the name "localhost", which may otherwise mean ::1 alone.
        NODE_OPTIONS: "--dns-result-order=ipv4first",
      },
      stdio: ["ignore", log, log],
    }),
  );

  const status = `http://${preview.host}:${port}/status`;
  await untilAnswering(metro, status, `Metro did not start: see ${logFile}.`);
  return metro;
}

/** Builds the browser preview into a folder of static files. */
export async function exportPreview(keep: Keep, folder: string): Promise<void> {
  const args = ["export", "-p", "web", "--no-minify", "--output-dir", folder];
  const metro = startProgram(installed("expo"), args, {
    cwd: fromRoot("dev"),
    stdio: ["ignore", "ignore", "inherit"],
  });
  if ((await keep(metro).ended) !== 0) {
    throw new Error("The browser preview did not build.");
  }
  // Every page reads the script afresh, and a third of it is blanks and comments.
  await build({
    entryPoints: [`${folder}/**/*.js`],
    outbase: folder,
    outdir: folder,
    allowOverwrite: true,
    minifyWhitespace: true,
    lineLimit: 200,
    logLevel: "error",
  });
}
