import { Refusal } from "../../core";
import type { Phase, PhaseCursor } from "../../jobs";
import { readyBackup } from "../backups/Backups";
import { checkFile } from "../backups/CheckFile";
import type { CheckedFile } from "../backups/CheckFile";
import { copyTables } from "../backups/CopyTables";
import type { CopyParams, CopyState } from "../backups/CopyTables";
import { joinParts } from "../backups/JoinParts";

export type LiveState = CopyState & { live: CheckedFile };

const checkCopy: Phase<CopyParams, LiveState> = async (context, params) => {
  const ids = { workspaceId: params.workspaceId, backupId: context.jobId };
  const live = await checkFile(context, await readyBackup(context.db, ids));
  return { state: { live } };
};

/** Back a paused workspace up and check the file. Only later phases alter it. */
export const COPY_LIVE_ROWS = { copyTables, joinParts, checkCopy };

export function isUnaltered(cursor: PhaseCursor<LiveState> | null): boolean {
  return cursor?.state.live === undefined;
}

/** The file that an earlier phase has left in a job's state. */
export function checked(file: CheckedFile | undefined): CheckedFile {
  if (!file) throw new Refusal("backup_missing");
  return file;
}
