import { FORMAT } from "@hailstep/domain";
import type { AnyRow, Backup } from "@hailstep/domain";
import { noop } from "es-toolkit";
import { createHash } from "node:crypto";
import { Readable, pipeline } from "node:stream";
import split from "split2";
import { Refusal } from "../../core";
import type { Server } from "../../core";

// A backup is one JSON value with a line for each row, so that it can be read
// as a stream and from the middle. docs/company.md shows the layout.

const READ_MS = 240_000;
const CHUNK_LENGTH = 65_536;

export type Header = { createdAt: string; workspace: { id: string } };
export type TableRows = { table: string; rows: AsyncIterable<AnyRow> };
export type StoredLine = { line: string; offset: number };
export type FileRow = { row: AnyRow; offset: number };

export const footerOf = (sha256: string): string => `},"sha256":"${sha256}"}`;

export async function* linesOf(
  { mediaStore }: Server,
  key: string,
  from = 0,
): AsyncGenerator<StoredLine> {
  const response = await fetch(await mediaStore.signedUrl(key), {
    headers: from > 0 ? { Range: `bytes=${from}-` } : {},
    signal: AbortSignal.timeout(READ_MS),
  });
  if (response.status === 404) throw new Refusal("backup_missing");
  if (response.status !== (from > 0 ? 206 : 200) || !response.body) {
    throw new Error(`The media store answered ${response.status}`);
  }
  let offset = from;
  // An error on the way ends the loop by itself, so the callback has no work.
  const lines = pipeline(Readable.from(response.body), split("\n"), noop);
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

export function putText(
  { mediaStore }: Server,
  key: string,
  pieces: AsyncIterable<string>,
): Promise<void> {
  async function* chunks(): AsyncGenerator<Buffer> {
    let held = "";
    for await (const piece of pieces) {
      held += piece;
      if (held.length < CHUNK_LENGTH) continue;
      yield Buffer.from(held);
      held = "";
    }
    yield Buffer.from(held);
  }
  const body = Readable.from(chunks(), { objectMode: false });
  return mediaStore.put(key, { body, contentType: "application/json" });
}

export async function putBackup(
  server: Server,
  key: string,
  header: Header,
  tables: readonly TableRows[],
): Promise<Pick<Backup, "sizeBytes" | "rows">> {
  const written = { sizeBytes: 0, rows: {} as Backup["rows"] };

  async function* content(): AsyncGenerator<string> {
    const head = JSON.stringify({ app: "hailstep", format: FORMAT, ...header });
    yield `${head.slice(0, -1)},"tables":{`;
    for (const [index, { table, rows }] of tables.entries()) {
      let count = 0;
      yield `${index > 0 ? "," : ""}\n"${table}":[`;
      for await (const row of rows) {
        yield `${count++ > 0 ? "," : ""}\n${JSON.stringify(row)}`;
      }
      written.rows[table] = count;
      yield "\n]";
    }
    yield "\n";
  }

  async function* sealed(): AsyncGenerator<string> {
    const hash = createHash("sha256");
    for await (const piece of content()) {
      hash.update(piece);
      written.sizeBytes += Buffer.byteLength(piece);
      yield piece;
    }
    const footer = `${footerOf(hash.digest("hex"))}\n`;
    written.sizeBytes += footer.length;
    yield footer;
  }

  await putText(server, key, sealed());
  return written;
}
