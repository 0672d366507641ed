import { FORMAT } from "@hailstep/domain";
import type { AnyRow, Backup } from "@hailstep/domain";
import { attempt } from "es-toolkit";
import { createHash } from "node:crypto";
import { z } from "zod";
import { Refusal } from "../../core";
import type { Server } from "../../core";
import { isRowLine, linesOf, parseRow } from "./ReadFile";
import { footerOf } from "./WriteFile";
import type { Header } from "./WriteFile";

/** A file that has been read whole, with the offset of each table's rows. */
export type CheckedFile = {
  key: string;
  header: Header;
  offsets: Record<string, number>;
};

const headerSchema = z.object({
  createdAt: z.string(),
  workspace: z.looseObject({ id: z.string() }),
});

function headerOf(line: string): Header {
  // Every format begins this way, however it goes on.
  const format = /^\{"app":"hailstep","format":(\d+),/.exec(line)?.[1];
  if (Number(format) > FORMAT) throw new Refusal("backup_newer");
  const [, header] = attempt(() => headerSchema.parse(JSON.parse(`${line}}}`)));
  if (!format || !header) throw new Refusal("backup_damaged");
  return header;
}

/** Reads a backup to its end, and refuses with the cause if it is not sound. */
export async function checkFile(
  server: Server,
  { fileKey: key, workspaceId }: Pick<Backup, "fileKey" | "workspaceId">,
  isSound: (table: string, row: AnyRow) => boolean = () => true,
): Promise<CheckedFile> {
  const hash = createHash("sha256");
  const offsets: CheckedFile["offsets"] = {};
  let header: Header | undefined;
  let [table, lastId, isSealed] = ["", "", false];

  for await (const { line, offset } of linesOf(server, key)) {
    if (!header) {
      header = headerOf(line);
    } else if (isRowLine(line)) {
      const [, row] = attempt(() => parseRow(line));
      if (!row || !(row.id > lastId) || !isSound(table, row)) {
        throw new Refusal("backup_damaged");
      }
      lastId = row.id;
    } else if (line.endsWith("[")) {
      [table, lastId] = [line.slice(1, -3), ""];
      offsets[table] = offset + line.length + 1;
    }
    isSealed =
      line.startsWith("}") && line === footerOf(hash.copy().digest("hex"));
    hash.update(`${line}\n`);
  }

  if (!header || !isSealed) throw new Refusal("backup_damaged");
  if (header.workspace.id !== workspaceId) throw new Refusal("backup_foreign");
  return { key, header, offsets };
}
