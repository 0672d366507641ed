import type { AnyRow } from "@hailstep/domain";
import type { Server } from "../../core";
import type { CheckedFile } from "../backups/CheckFile";
import { rowsAt } from "../backups/ReadFile";

/** The backup to restore, and the safety backup: the workspace as it is now. */
export type Files = { server: Server; saved: CheckedFile; live: CheckedFile };

/** Offsets in the two files. One is left out once its table has ended. */
export type Position = { saved?: number; live?: number };

export type Pair<Row = AnyRow> = {
  id: string;
  saved: Row | null;
  live: Row | null;
  /** Where to start, to meet this pair first. */
  position: Position;
};

/** A table's rows in both files, matched by id. It reads no document. */
export async function* pairsOf<Row = AnyRow>(
  { server, ...files }: Files,
  table: string,
  from: Position = {
    saved: files.saved.offsets[table],
    live: files.live.offsets[table],
  },
): AsyncGenerator<Pair<Row>> {
  const savedRows = rowsAt(server, files.saved.key, from.saved);
  const liveRows = rowsAt(server, files.live.key, from.live);
  try {
    let saved = (await savedRows.next()).value;
    let live = (await liveRows.next()).value;
    for (;;) {
      const [id] = [saved?.row.id, live?.row.id].sort();
      if (id === undefined) return;
      const pair = {
        id,
        saved: saved?.row.id === id ? saved.row : null,
        live: live?.row.id === id ? live.row : null,
        position: { saved: saved?.offset, live: live?.offset },
      };
      yield pair as Pair<Row>;
      if (pair.saved) saved = (await savedRows.next()).value;
      if (pair.live) live = (await liveRows.next()).value;
    }
  } finally {
    await savedRows.return(undefined);
    await liveRows.return(undefined);
  }
}

/** The ids of the pairs that pass a test. */
export async function idsWhere<Row = AnyRow>(
  files: Files,
  table: string,
  passes: (pair: Pair<Row>) => unknown,
): Promise<Set<string>> {
  const ids = new Set<string>();
  for await (const pair of pairsOf<Row>(files, table)) {
    if (passes(pair)) ids.add(pair.id);
  }
  return ids;
}
