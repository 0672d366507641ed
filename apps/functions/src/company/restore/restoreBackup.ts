import { anyTable } from "@hailstep/domain";
import type { TableName } from "@hailstep/domain";
import { mapValues } from "es-toolkit";
import type { Handler, Server } from "../../core";
import type { Job, Phase, PhaseCursor } from "../../jobs";
import { inPhases } from "../../jobs";
import type { RowTarget } from "../../rows";
import {
  backedUpTables,
  collectionsThat,
  readyBackup,
} from "../backups/Backups";
import { checkFile } from "../backups/CheckFile";
import type { CheckedFile } from "../backups/CheckFile";
import { refuseUnlessReachable } from "../backups/ReadFile";
import { eraseFrom } from "../backups/TidyBackups";
import { breakOff, callOff, reopen } from "./Endings";
import { COPY_LIVE_ROWS, checked, isUnaltered } from "./LiveCopy";
import type { LiveState } from "./LiveCopy";
import type { Files, Position } from "./Pairs";
import { startPaused, waitForPushes } from "./Pause";
import type { Paused } from "./Pause";
import { putBackSome } from "./PutBack";
import { replaceTotals } from "./ReplaceTotals";
import { placeStrayPins, resetScopes } from "./ResetScopes";

type Given = { sourceId: string; purpose: "safety"; timeZone: string };
type Params = Given & Paused;
type State = LiveState & {
  saved: CheckedFile;
  /** The place within the table that is being put back. */
  positions: Partial<Record<TableName, Position>>;
  done: number;
  total: number;
};

/** Marks are kept, but follow their pins back into their territories. */
const WRITTEN = [
  ...collectionsThat("restore"),
  "doNotKnockMarks",
] as TableName[];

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

/** Once rows may have changed, a second run of these would spoil both files. */
const PREPARE = mapValues(
  // The wait is first, since an erasure under way must reach the source too.
  { waitForPushes, checkSource, ...COPY_LIVE_ROWS },
  (phase): Phase<Params, State> =>
    async (context, params, state) =>
      state.live ? {} : phase(context, params, state),
);

function putBack(name: TableName): Phase<Params, State> {
  return async (context, params, state) => {
    const { compared, next } = await putBackSome(
      filesOf(context, state),
      targetOf(context, params),
      name,
      state.positions?.[name],
    );
    const done = (state.done ?? 0) + compared;
    const copied = state.copying?.done ?? 0;
    return {
      state: { positions: { [name]: next }, done },
      again: next !== undefined,
      progress: { done: copied + done, total: copied + (state.total ?? 0) },
    };
  };
}

const recompute: Phase<Params, State> = async (context, params, state) => {
  const [files, target] = [filesOf(context, state), targetOf(context, params)];
  await replaceTotals(files, target);
  await resetScopes(files, target);
  await placeStrayPins(files, params.workspaceId);
  return {};
};

export const restore: Job<Params, PhaseCursor<State>> = {
  kind: "restore",
  givesUpSoon: isUnaltered,
  step: inPhases<Params, State>({
    ...PREPARE,
    ...Object.fromEntries(WRITTEN.map((t) => [`putBack ${t}`, putBack(t)])),
    recompute,
    async end(context, params, { saved }) {
      const backupAt = checked(saved).header.createdAt;
      await reopen(context, params, { kind: "restored", backupAt });
      return {};
    },
  }),
  abandon(params, cursor, context) {
    if (isUnaltered(cursor)) return callOff(context, params);
    const { header } = checked(cursor?.state.saved);
    return breakOff(context, params, header.createdAt);
  },
};

export const restoreBackup: Handler<"restoreBackup"> = async (ids, context) => {
  const { id: sourceId, fileKey } = await readyBackup(context.db, ids);
  await refuseUnlessReachable(context, fileKey);
  const { timeZone } = context.workspace;
  const given: Given = { sourceId, purpose: "safety", timeZone };
  return startPaused(context, restore, given);
};
