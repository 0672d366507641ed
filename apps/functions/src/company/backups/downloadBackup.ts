import { Refusal } from "../../core";
import type { Handler } from "../../core";
import { logActivity } from "../Activity";
import { erasuresSince } from "../Erasures";
import { readyBackup } from "./Backups";
import { startTidying } from "./TidyBackups";

/** No address is signed for a file that still holds something erased. */
export const downloadBackup: Handler<"downloadBackup"> = async (
  ids,
  context,
) => {
  const backup = await readyBackup(context.db, ids);
  const { erasures } = await erasuresSince(context.db, backup);
  if (erasures.length > 0) {
    await startTidying(context, { workspaceId: ids.workspaceId });
    throw new Refusal(backup.fault ?? "backup_being_erased");
  }
  const backupAt = backup.createdAt;
  await logActivity(context, { kind: "backup_downloaded", backupAt });
  return { url: await context.mediaStore.signedUrl(backup.fileKey) };
};
