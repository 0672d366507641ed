import type { JobStatus } from "@hailstep/domain";
import type { ReactNode } from "react";
import { t, tCode } from "../../i18n";
import { formatCount } from "../../lib/Format";
import { Fact, Stack } from "../layout";
import { Callout } from "./Callout";
import { ProgressBar } from "./ProgressBar";

type JobProgressProps = { label: string; job: Partial<JobStatus> | undefined };

/** A server job's progress or failure, from `useJob`. Nothing once it is done. */
export function JobProgress({ label, job }: JobProgressProps): ReactNode {
  if (job?.state === "done") return null;
  if (job?.reason) return <Callout tone="bad" text={tCode(job.reason)} />;
  const { done = 0, total = null } = job?.progress ?? {};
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
