import type { Subject } from "../core";
import { backUp, backUpNow } from "./backups/backUpNow";
import { downloadBackup } from "./backups/downloadBackup";
import { findDeletedDoors, searchBackups } from "./backups/findDeletedDoors";
import { listBackups } from "./backups/listBackups";
import { tidyAgain, tidyBackups } from "./backups/TidyBackups";
import { changeTimeZone, recount } from "./changeTimeZone";
import { deleteAccount } from "./deleteAccount";
import { deleteWorkspace } from "./deleteWorkspace";
import { eraseHomeowner } from "./eraseHomeowner";
import { listActivity } from "./listActivity";
import { purge, purgeWorkspaces } from "./purgeWorkspaces";
import { renameWorkspace } from "./renameWorkspace";
import { countChanges, previewRestore } from "./restore/previewRestore";
import { restore, restoreBackup } from "./restore/restoreBackup";
import { takeBackWorkspace } from "./takeBackWorkspace";
import { transferOwnership } from "./transferOwnership";

export const company = {
  calls: {
    backUpNow,
    changeTimeZone,
    deleteAccount,
    deleteWorkspace,
    downloadBackup,
    eraseHomeowner,
    findDeletedDoors,
    listActivity,
    listBackups,
    previewRestore,
    renameWorkspace,
    restoreBackup,
    takeBackWorkspace,
    transferOwnership,
  },
  jobs: [
    backUp,
    countChanges,
    purge,
    recount,
    restore,
    searchBackups,
    tidyAgain,
    tidyBackups,
  ],
  schedules: [purgeWorkspaces],
} satisfies Subject;
