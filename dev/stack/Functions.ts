import { bundleFunctions } from "@hailstep/functions/build/BundleFunctions";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import type { PreviewSettings } from "../PreviewSettings";
import { fromRoot } from "./Tool";

export function functionAddress(
  { host, ports, projectId }: PreviewSettings,
  name: string,
): string {
  return `http://${host}:${ports.functions}/${projectId}/us-central1/${name}`;
}

export function writeEnvFile(
  file: string,
  env: Record<string, string>,
): Promise<void> {
  const lines = Object.entries(env).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  return writeFile(file, lines.join(""));
}

/** Puts the functions with their stand-ins where the emulators look for them. */
export async function prepareDevFunctions(
  folder: string,
  env: Record<string, string>,
): Promise<void> {
  const functions = path.join(folder, "functions");
  await bundleFunctions(fromRoot("dev/functions.ts"), functions);
  await writeEnvFile(path.join(functions, ".env.local"), env);
}
