import { tableChangeSchema } from "@hailstep/domain";
import type { TableChange } from "@hailstep/domain";
import type { ReactNode } from "react";
import {
  Button,
  FromServer,
  JobProgress,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
} from "../components";
import { Points } from "../components/company";
import { useCallMutation, useCallQuery, useJob, useMember } from "../hooks";
import { t } from "../i18n";
import { formatTable } from "../lib/company/Tables";
import { formatCount, formatDateTime } from "../lib/Format";
import type { ScreenProps } from "../navigation/Routes";
import { confirm, toastError } from "../stores";

const changesSchema = tableChangeSchema.array();

function ChangeRow(change: TableChange): ReactNode {
  const { table, now, inBackup, writtenSince: count } = change;
  return (
    <ListRow
      title={formatTable(table)}
      detail={t("company.restore.counts", {
        now: formatCount(now),
        after: formatCount(inBackup),
      })}
    >
      {count > 0 && (
        <Text variant="label" colour="caution">
          {t("company.restore.undone", { count, shown: formatCount(count) })}
        </Text>
      )}
    </ListRow>
  );
}

export function RestoreScreen({
  navigation,
  route,
}: ScreenProps<"Restore">): ReactNode {
  const ids = { workspaceId: useMember().workspaceId, ...route.params };
  const preview = useCallQuery("previewRestore", ids);
  const counting = useJob(preview.isFetching ? null : preview.data?.jobId);
  const changes = changesSchema.safeParse(counting?.result).data;
  const restoring = useCallMutation("restoreBackup");
  const time = preview.data ? formatDateTime(preview.data.createdAt) : "";

  async function restore(): Promise<void> {
    const isSure = await confirm({
      title: t("company.restore.confirmTitle"),
      message: t("company.restore.confirm", { time }),
      action: t("company.restore.title"),
      destructive: true,
    });
    if (!isSure) return;
    const { jobId } = await restoring.mutateAsync(ids);
    navigation.popTo("Backups", { restoreJobId: jobId });
  }

  return (
    <Screen
      footer={
        <Button
          kind="destructive"
          icon="backup-restore"
          label={t("company.restore.action")}
          disabled={!preview.isSuccess || !changes}
          busy={restoring.isPending}
          onPress={() => restore().catch(toastError)}
        />
      }
    >
      <FromServer query={preview}>
        {() => (
          <>
            <Text variant="title">{t("company.restore.goBack", { time })}</Text>
            <Section title={t("company.restore.changes")}>
              <JobProgress
                label={t("company.restore.counting")}
                job={preview.isFetching ? { state: "queued" } : counting}
                restart={preview.refetch}
              />
              {changes?.length === 0 && (
                <Text>{t("company.restore.nothing")}</Text>
              )}
              <ListGroup>
                {changes?.map((change) => (
                  <ChangeRow key={change.table} {...change} />
                ))}
              </ListGroup>
            </Section>
            <Section title={t("company.restore.stays")}>
              <Points
                points={[
                  [
                    "shield-check-outline",
                    t("company.restore.promises.safety"),
                  ],
                  [
                    "account-group-outline",
                    t("company.restore.promises.people"),
                  ],
                  ["cellphone-check", t("company.restore.promises.phones")],
                ]}
              />
            </Section>
          </>
        )}
      </FromServer>
    </Screen>
  );
}
