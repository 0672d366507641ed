import { FORMAT, tables } from "@hailstep/domain";
import type { AnyRow, Backup } from "@hailstep/domain";
import { sum, sumBy } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { Refusal, pageAfter, tableRef, workspaceRef } from "../../core";
import type { Server } from "../../core";
import type { JobContext, Phase } from "../../jobs";
import { rowOf } from "../../rows";
import {
  atMoment,
  backedUpTables,
  backupRef,
  heldBackup,
  partKey,
} from "./Backups";
import type { StoredBackup } from "./Backups";
import { putText } from "./WriteFile";

const FIRST_PAGE = 200;
/** Later pages hold about this much JSON, going by the rows before them. */
const PAGE_LENGTH = 1_000_000;
const PAGES_IN_PART = 16;
/** Firestore answers for a past moment for an hour. */
const MOMENT_MS = 50 * 60_000;
const MAX_STARTS = 3;

export type CopyParams = {
  workspaceId: string;
  userId: string;
  purpose: Backup["purpose"];
};

type Copying = {
  starts: number;
  /** The tables still to read, and the last row read of the first of them. */
  left: string[];
  after: string | null;
  /** The table of each temporary file written. */
  parts: string[];
  done: number;
  total: number;
};
export type CopyState = { copying: Copying };

function savedRow(table: string, stored: DocumentSnapshot): AnyRow {
  if (table in tables) return { ...rowOf(stored), id: stored.id };
  // Admins download backups, and nothing of an invite's code is shown to them.
  const { codeHash, ...fields } = stored.data() ?? {};
  return { ...fields, id: stored.id };
}

async function begin(
  { db, now, jobId }: JobContext,
  { workspaceId, userId, purpose }: CopyParams,
  parts: number,
): Promise<Omit<Copying, "starts">> {
  const { readTime: moment } = await workspaceRef(db, workspaceId).get();
  await backupRef(db, { workspaceId, backupId: jobId }).set({
    format: FORMAT,
    id: jobId,
    workspaceId,
    fileKey: `workspaces/${workspaceId}/backups/${jobId}.json`,
    createdAt: now().toISOString(),
    createdBy: userId,
    purpose,
    sizeBytes: 0,
    rows: {},
    isReady: false,
    parts,
    moment,
    erasedUpTo: moment,
  } satisfies StoredBackup);
  const counts = await Promise.all(
    backedUpTables.map((name) => tableRef(db, workspaceId, name).count().get()),
  );
  const total = sum(counts.map((counted) => counted.data().count));
  return { left: backedUpTables, after: null, parts: [], done: 0, total };
}

async function copyPart(
  server: Server,
  backup: StoredBackup,
  copying: Copying,
): Promise<Copying> {
  const { workspaceId, id: backupId } = backup;
  const [table = "", ...others] = copying.left;
  let { after, done } = copying;
  let size = FIRST_PAGE;

  async function nextPage(): Promise<string[]> {
    const page = pageAfter(
      tableRef(server.db, workspaceId, table),
      after,
      size,
    );
    const { docs } = await atMoment(server, backup, (at) => at.get(page));
    after = docs[size - 1]?.id ?? null;
    done += docs.length;
    const lines = docs.map(
      (stored) => `${JSON.stringify(savedRow(table, stored))}\n`,
    );
    size = Math.ceil((size * PAGE_LENGTH) / sumBy(lines, (l) => l.length));
    return lines;
  }
  async function* pages(first: string[]): AsyncGenerator<string> {
    yield* first;
    for (let count = 1; after !== null && count < PAGES_IN_PART; count++) {
      yield* await nextPage();
    }
  }

  const parts = [...copying.parts];
  const first = await nextPage();
  if (first.length > 0) {
    const key = partKey(backup, parts.length);
    parts.push(table);
    await backupRef(server.db, { workspaceId, backupId }).update({
      parts: Math.max(backup.parts, parts.length),
    });
    await putText(server, key, pages(first));
  }
  const left = after === null ? others : copying.left;
  return { ...copying, left, after, parts, done };
}

/** Reads every table as of one moment into temporary files, in steps. */
export const copyTables: Phase<CopyParams, CopyState> = async (
  context,
  params,
  state,
) => {
  const { db, now, jobId: backupId } = context;
  const held = await heldBackup(db, { ...params, backupId });
  const age = held && now().getTime() - Date.parse(held.createdAt);
  let { copying } = state;
  if (copying && held && Number(age) < MOMENT_MS) {
    const enough = copying.done + FIRST_PAGE;
    while (copying.left.length > 0 && copying.done < enough) {
      copying = await copyPart(context, held, copying);
    }
  } else {
    const starts = (copying?.starts ?? 0) + 1;
    if (starts > MAX_STARTS) throw new Refusal("server_error");
    copying = { ...(await begin(context, params, held?.parts ?? 0)), starts };
  }
  const { left, done, total } = copying;
  const progress = { done, total };
  return { state: { copying }, again: left.length > 0, progress };
};
