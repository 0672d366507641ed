import type { Backup } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Callout, Fact, ListRow, Panel, Row, Sheet, Tag } from "..";
import { useMember, useServices, useTeam } from "../../hooks";
import { t } from "../../i18n";
import { formatTable } from "../../lib/company/Tables";
import { describeError } from "../../lib/Failure";
import { callServer } from "../../lib/firebase/Calls";
import {
  formatAs,
  formatBytes,
  formatCount,
  formatDateTime,
} from "../../lib/Format";
import { fileNamePart } from "../../lib/sharing/Services";

const COUNTED = ["pins", "visits", "deals", "photos"];

type BackupSheetProps = { backup: Backup; onClose(): void };

function BackupSheet({ backup, onClose }: BackupSheetProps): ReactNode {
  const { id: backupId, workspaceId, createdAt, rows } = backup;
  const navigation = useNavigation();
  const { firebase, share } = useServices();
  const { role, workspace } = useMember();
  const download = useMutation({
    async mutationFn() {
      const ids = { workspaceId, backupId };
      const { url } = await callServer(firebase, "downloadBackup", ids);
      const time = formatAs(createdAt, "yyyy-MM-dd-HHmm");
      const name = `${fileNamePart(workspace.name)}-backup-${time}.json`;
      await share({ name, mimeType: "application/json", url });
    },
  });

  return (
    <Sheet title={formatDateTime(createdAt)} onClose={onClose}>
      <Panel>
        {COUNTED.map((table) => (
          <Fact
            key={table}
            label={formatTable(table)}
            value={formatCount(rows[table] ?? 0)}
          />
        ))}
      </Panel>
      {download.error && (
        <Callout tone="bad" text={describeError(download.error)} />
      )}
      <Button
        icon="download"
        label={t("company.backups.download")}
        busy={download.isPending}
        onPress={download.mutate}
      />
      {role === "owner" && (
        <Button
          kind="secondary"
          icon="backup-restore"
          label={t("company.backups.restore")}
          disabled={workspace.pausedBy !== null}
          onPress={() => {
            onClose();
            navigation.navigate("Restore", { backupId });
          }}
        />
      )}
    </Sheet>
  );
}

type BackupRowProps = { backup: Backup };

export function BackupRow({ backup }: BackupRowProps): ReactNode {
  const { nameOf } = useTeam();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="database-outline"
        title={formatDateTime(backup.createdAt)}
        detail={`${formatBytes(backup.sizeBytes)} · ${nameOf(backup.createdBy)}`}
        onPress={() => setIsOpen(true)}
      >
        {backup.purpose === "safety" && (
          <Row>
            <Tag tone="chalk" label={t("company.backups.safety")} />
          </Row>
        )}
      </ListRow>
      {isOpen && (
        <BackupSheet backup={backup} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
