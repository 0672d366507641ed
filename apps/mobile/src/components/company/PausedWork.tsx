import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { JobProgress, Panel, Text } from "..";
import { isUnderWay, useMember } from "../../hooks";
import { useJobToEnd } from "../../hooks/company/useJobToEnd";
import { t } from "../../i18n";
import { toast } from "../../stores";

type PausedWorkProps = {
  /** One just started, which may end before the workspace is seen to pause. */
  jobId?: string;
};

/** The progress or failure of a restore or a recount. */
export function PausedWork({ jobId }: PausedWorkProps): ReactNode {
  const { pausedBy } = useMember().workspace;
  const queries = useQueryClient();
  const isFocused = useIsFocused();
  const job = useJobToEnd(jobId ?? pausedBy, ({ kind }) => {
    if (!isFocused) return;
    toast(t(`company.paused.${kind === "restore" ? "restored" : "recounted"}`));
    void queries.invalidateQueries();
  });

  if (!job?.kind && !job?.setback) return null;
  const label = t(
    `company.paused.${job.kind === "restore" ? "restore" : "recount"}`,
  );
  const progress = <JobProgress label={label} job={job} />;
  if (!isUnderWay(job)) return progress;
  return (
    <Panel>
      {progress}
      <Text variant="caption" colour="muted">
        {t(`company.paused.${job.failingSince ? "stalled" : "hint"}`)}
      </Text>
    </Panel>
  );
}
