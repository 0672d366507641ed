import { FileFault, WeatherArchive } from "@hailstep/noaa";
import { readFile } from "node:fs/promises";
import path from "node:path";

/** Prints the signals that ingesting these files, in this order, leaves on the map. */
async function main(names: string[]): Promise<void> {
  if (names.length === 0) {
    console.error("Usage: npm run -s weather:read -- FILE…");
    process.exitCode = 1;
  }
  const archive = new WeatherArchive();
  const retrievedAt = new Date().toISOString();
  for (const name of names) {
    try {
      // npm runs a script in the project's root, wherever it was typed.
      const place = path.resolve(process.env.INIT_CWD ?? ".", name);
      const bytes = await readFile(place).catch(
        ({ code }: { code: string }) => {
          throw new FileFault({ name }, `the file cannot be opened (${code})`);
        },
      );
      const file = { name, bytes, retrievedAt, isSample: false };
      const { skipped } = await archive.add(file);
      if (skipped > 0) {
        console.error(
          `${name}: skipped ${skipped} odd row${skipped > 1 ? "s" : ""}`,
        );
      }
    } catch (error) {
      if (!(error instanceof FileFault)) throw error;
      console.error(error.message);
      process.exitCode = 1;
    }
  }
  for (const signal of archive.onMap()) console.log(JSON.stringify(signal));
}

void main(process.argv.slice(2));
