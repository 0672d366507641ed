import { anyTable } from "@hailstep/domain";
import type { TableName } from "@hailstep/domain";
import { FieldValue } from "firebase-admin/firestore";
import type { Handler, Server } from "../../core";
import type { Job, Phase, PhaseCursor } from "../../jobs";
import { inPhases } from "../../jobs";
import type { RowTarget } from "../../rows";
import { stageActivity } from "../Activity";
import {
  backedUpTables,
  collectionsThat,
  discardBackup,
  readyBackup,
} from "../backups/Backups";
import { checkFile } from "../backups/CheckFile";
import type { CheckedFile } from "../backups/CheckFile";
import { refuseUnlessReachable } from "../backups/ReadFile";
import { eraseFrom, startTidying } from "../backups/TidyBackups";
import { COPY_LIVE_ROWS, checked, isUnaltered } from "./LiveCopy";
import type { LiveState } from "./LiveCopy";
import type { Files, Position } from "./Pairs";
import { resume, startPaused, waitForPushes } from "./Pause";
import type { Paused } from "./Pause";
import { putBackSome } from "./PutBack";
import { replaceTotals } from "./ReplaceTotals";
import { placeStrayPins, resetScopes } from "./ResetScopes";

type Given = { sourceId: string; purpose: "safety"; timeZone: string };
type Params = Given & Paused;
type State = LiveState & {
  saved: CheckedFile;
  /** An index into `WRITTEN`, and the place within that table. */
  table: number;
  position: Position;
  done: number;
  total: number;
};

/** Marks are kept, but follow their pins back into their territories. */
const WRITTEN = [
  ...collectionsThat("restore"),
  "doNotKnockMarks",
] as TableName[];
const NEXT_EPOCH = { epoch: FieldValue.increment(1) };

function filesOf(server: Server, { saved, live }: Partial<State>): Files {
  return { server, saved: checked(saved), live: checked(live) };
}

function targetOf({ db }: Server, params: Params): RowTarget {
  const { workspaceId: id, timeZone } = params;
  return { db, workspace: { id, timeZone } };
}

const checkSource: Phase<Params, State> = async (context, params) => {
  const ids = { workspaceId: params.workspaceId, backupId: params.sourceId };
  const backup = await readyBackup(context.db, ids);
  await eraseFrom(context, backup);
  let total = 0;
  const saved = await checkFile(context, backup, (name, row) => {
    if (!backedUpTables.includes(name)) return false;
    const table = WRITTEN.find((written) => written === name);
    if (table) total++;
    return !table || anyTable(table).schema.safeParse(row).success;
  });
  return { state: { saved, total } };
};

const putBack: Phase<Params, State> = async (context, params, state) => {
  const { table = 0, position, total = 0 } = state;
  const name = WRITTEN[table];
  if (!name) return {};
  const [files, target] = [filesOf(context, state), targetOf(context, params)];
  const { compared, next } = await putBackSome(files, target, name, position);
  const done = (state.done ?? 0) + compared;
  const copied = state.copying?.done ?? 0;
  return {
    state: { table: next ? table : table + 1, position: next, done },
    again: true,
    progress: { done: copied + done, total: copied + total },
  };
};

const recompute: Phase<Params, State> = async (context, params, state) => {
  const [files, target] = [filesOf(context, state), targetOf(context, params)];
  await replaceTotals(files, target);
  await resetScopes(files, target);
  await placeStrayPins(files, params.workspaceId);
  return {};
};

const reopen: Phase<Params, State> = async (context, params, state) => {
  const { workspaceId, userId, sourceId } = params;
  const backupAt = checked(state.saved).header.createdAt;
  await resume(context, workspaceId, (transaction) => {
    const doer = { ...context, userId, workspace: { id: workspaceId } };
    stageActivity(transaction, doer, { kind: "restored", backupAt });
    return NEXT_EPOCH;
  });
  await startTidying(context, { workspaceId, spared: sourceId });
  return {};
};

export const restore: Job<Params, PhaseCursor<State>> = {
  kind: "restore",
  givesUpSoon: isUnaltered,
  step: inPhases<Params, State>(
    // First, since an erasure that was under way must reach the source too.
    waitForPushes,
    checkSource,
    ...COPY_LIVE_ROWS,
    putBack,
    recompute,
    reopen,
  ),
  /** Once rows may have changed, both backups stay for the owner to choose from. */
  async abandon({ workspaceId, sourceId }, cursor, context) {
    const hasWritten = !isUnaltered(cursor);
    if (!hasWritten) {
      await discardBackup(context.db, { workspaceId, backupId: context.jobId });
    }
    await resume(context, workspaceId, () => (hasWritten ? NEXT_EPOCH : {}));
    await startTidying(context, { workspaceId, spared: sourceId });
  },
};

export const restoreBackup: Handler<"restoreBackup"> = async (ids, context) => {
  const { id: sourceId, fileKey } = await readyBackup(context.db, ids);
  await refuseUnlessReachable(context, fileKey);
  const { timeZone } = context.workspace;
  const given: Given = { sourceId, purpose: "safety", timeZone };
  return startPaused(context, restore, given);
};
