import { existsSync } from "node:fs";
import path from "node:path";

const SHARED = path.resolve(__dirname, "../../shared");

export const sharedPath = (...parts) => path.join(SHARED, ...parts);

/** `describe`, skipped aloud where the folder of real data is absent. */
export function describeWithShared(folder, title, body) {
  if (existsSync(sharedPath(folder))) return describe(title, body);
  process.stderr.write(`Skipped "${title}": ../shared/${folder} is absent.\n`);
  test.skip(title, body);
}
