import type { ReactNode } from "react";
import type { WatchedJob } from "../../hooks";
import { t, tCode } from "../../i18n";
import { formatCount } from "../../lib/Format";
import { Fact, Stack, Text } from "../layout";
import { Callout } from "./Callout";
import { ProgressBar } from "./ProgressBar";
import { RetryButton, SetbackNotice } from "./Setbacks";

type JobProgressProps = {
  label: string;
  job: WatchedJob | undefined;
  /** Starts a failed one anew, where the screen has no other button for that. */
  restart?(): void;
  /** What to do about a failed one that cannot be started anew. */
  remedy?: string;
};

/** A server job's progress or failure, from `useJob`. Nothing once it is done. */
export function JobProgress(props: JobProgressProps): ReactNode {
  const { label, job, restart, remedy } = props;
  if (!job || job.state === "done") return null;
  if (job.reason) {
    return (
      <Callout tone="bad" text={t("common.job.failed", { label })}>
        <Text variant="caption">{remedy ?? tCode(job.reason)}</Text>
        {restart && <RetryButton retry={restart} />}
      </Callout>
    );
  }
  if (job.setback) {
    return (
      <SetbackNotice setback={job.setback} text={t("common.job.unheard")} />
    );
  }
  const { done = 0, total = null } = job.progress ?? {};
  const counts = { done: formatCount(done), total: formatCount(total ?? 0) };
  return (
    <Stack>
      <Fact label={label} value={total ? t("common.progress", counts) : ""} />
      <ProgressBar
        label={label}
        share={total ? Math.min(1, done / total) : null}
      />
    </Stack>
  );
}
