import {
  FileProblem,
  guessPlan,
  likeliestSheet,
  openFile,
  readRows,
  surveySheet,
} from "@hailstep/file-formats";
import type { DoorRow } from "@hailstep/file-formats";
import { addresses as texts } from "@hailstep/mobile/src/i18n/locales/en/addresses";
import { pickBy } from "es-toolkit";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { diskFile } from "../imports/DiskFile";

function doorRecord({ door, place, person }: DoorRow): object {
  return {
    address: door.address,
    ...(place ?? { lat: null, lng: null }),
    ...pickBy({ ...door, ...person }, Boolean),
  };
}

async function* linesOf(file: string): AsyncIterable<string> {
  const picked = diskFile(path.resolve(process.env.INIT_CWD ?? "", file));
  const sheet = likeliestSheet(await openFile(picked));
  const plan = guessPlan(picked.name, sheet);
  await surveySheet(sheet, plan);
  for (const { data } of readRows(sheet, plan)) {
    yield data
      .map((row) => {
        if ("reason" in row) {
          console.error(`Skipped line ${row.line}: ${texts.skip[row.reason]}`);
          return "";
        }
        const record =
          "door" in row
            ? doorRecord(row)
            : { name: row.name, polygon: row.polygon };
        return `${JSON.stringify(record)}\n`;
      })
      .join("");
  }
}

function describe(error: Error): string {
  if (!(error instanceof FileProblem)) return error.message;
  const { values } = error;
  const cause = texts.skip[values.reason as keyof typeof texts.skip];
  return texts.codes[error.reason].replace(/%\{(\w+)\}/g, (_, name: string) =>
    String(name === "cause" ? cause : values[name]),
  );
}

const [file, ...others] = process.argv.slice(2);
if (!file || others.length > 0) {
  console.error("Usage: npm run -s import:read -- FILE");
  process.exitCode = 1;
} else {
  pipeline(linesOf(file), process.stdout, { end: false }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === "EPIPE") return;
      console.error(`${file}: ${describe(error)}`);
      process.exitCode = 1;
    },
  );
}
