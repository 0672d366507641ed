import { FORMAT } from "@hailstep/domain";
import type { AnyRow, Backup } from "@hailstep/domain";
import { createHash } from "node:crypto";
import { Readable } from "node:stream";
import type { Server } from "../../core";

// A backup is one JSON value with a line for each row, so that it can be read
// as a stream and from the middle. docs/company.md shows the layout.

const CHUNK_LENGTH = 65_536;

export type Header = { createdAt: string; workspace: { id: string } };
type TableRows = { table: string; rows: AsyncIterable<AnyRow> };

export const footerOf = (sha256: string): string => `},"sha256":"${sha256}"}`;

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
