import { BACKUPS_KEPT } from "@hailstep/domain";
import type { ReactNode } from "react";
import {
  Button,
  Callout,
  EmptyState,
  FromServer,
  JobProgress,
  ListGroup,
  Screen,
  Text,
} from "../components";
import { BackupRow, PausedWork } from "../components/company";
import { isUnderWay, useCallMutation, useCallQuery, useMember } from "../hooks";
import { useJobToEnd } from "../hooks/company/useJobToEnd";
import { t } from "../i18n";
import { describeError } from "../lib/Failure";
import type { ScreenProps } from "../navigation/Routes";
import { toast } from "../stores";

export function BackupsScreen({ route }: ScreenProps<"Backups">): ReactNode {
  const { workspaceId, workspace } = useMember();
  const query = useCallQuery("listBackups", { workspaceId });
  const starting = useCallMutation("backUpNow");
  const listed = query.isFetchedAfterMount ? query.data?.jobId : null;
  const job = useJobToEnd(starting.data?.jobId ?? listed, () => {
    toast(t("company.backups.made"));
    void query.refetch();
  });
  const hint = t("company.backups.hint", { kept: BACKUPS_KEPT });

  return (
    <Screen
      footer={
        <>
          {starting.error && (
            <Callout tone="bad" text={describeError(starting.error)} />
          )}
          <Button
            icon="database-plus-outline"
            label={t("company.backups.backUpNow")}
            busy={starting.isPending || isUnderWay(job)}
            disabled={workspace.pausedBy !== null}
            onPress={() => starting.mutate({ workspaceId })}
          />
        </>
      }
    >
      <PausedWork jobId={route.params?.restoreJobId} />
      <JobProgress label={t("company.backups.backingUp")} job={job} />
      <FromServer query={query}>
        {({ backups }) =>
          backups.length === 0 ? (
            <EmptyState title={t("company.backups.none")} message={hint} />
          ) : (
            <>
              <Text colour="muted">{hint}</Text>
              <ListGroup>
                {backups.map((backup) => (
                  <BackupRow key={backup.id} backup={backup} />
                ))}
              </ListGroup>
            </>
          )
        }
      </FromServer>
    </Screen>
  );
}
