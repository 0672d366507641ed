import type { AnyRow } from "@hailstep/domain";
import { noop } from "es-toolkit";
import { Readable, pipeline } from "node:stream";
import split from "split2";
import { Refusal, logFault } from "../../core";
import type { Server } from "../../core";

const READ_MS = 240_000;
const PROBE_MS = 10_000;

type StoredLine = { line: string; offset: number };
type FileRow = { row: AnyRow; offset: number };

async function openFile(
  { mediaStore }: Server,
  key: string,
  { from = 0, timeoutMs = READ_MS },
): Promise<NonNullable<Response["body"]>> {
  const response = await fetch(await mediaStore.signedUrl(key), {
    headers: from > 0 ? { Range: `bytes=${from}-` } : {},
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (response.status === 404) throw new Refusal("backup_missing");
  if (response.status !== (from > 0 ? 206 : 200) || !response.body) {
    throw new Error(`The media store answered ${response.status}`);
  }
  return response.body;
}

/** Asks for a file quickly enough for a call, and reads none of it. */
export async function refuseUnlessReachable(
  server: Server,
  key: string,
): Promise<void> {
  try {
    await (await openFile(server, key, { timeoutMs: PROBE_MS })).cancel();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logFault("The media store cannot be reached", error);
    throw new Refusal("storage_down");
  }
}

export async function* linesOf(
  server: Server,
  key: string,
  from = 0,
): AsyncGenerator<StoredLine> {
  const body = await openFile(server, key, { from });
  let offset = from;
  // An error on the way ends the loop by itself, so the callback has no work.
  const lines = pipeline(Readable.from(body), split("\n"), noop);
  for await (const line of lines) {
    yield { line, offset };
    offset += Buffer.byteLength(line) + 1;
  }
}

export function isRowLine(line: string): boolean {
  return line.startsWith("{");
}

export function parseRow(line: string): AnyRow {
  return JSON.parse(line.endsWith(",") ? line.slice(0, -1) : line) as AnyRow;
}

/** The rows from an offset to the end of their table. With no offset, none. */
export async function* rowsAt(
  server: Server,
  key: string,
  from: number | undefined,
): AsyncGenerator<FileRow, undefined> {
  if (from === undefined) return;
  for await (const { line, offset } of linesOf(server, key, from)) {
    if (!isRowLine(line)) return;
    yield { row: parseRow(line), offset };
  }
}
