import { isOver } from "@hailstep/domain";
import type { JobStatus } from "@hailstep/domain";
import { useEffect, useEffectEvent, useState } from "react";
import { useJob } from "..";

type Followed = { job: JobStatus | undefined; isUnderWay: boolean };

/** Follows a job until it ends, even once nothing names it any more. */
export function useJobToEnd(
  jobId: string | null | undefined,
  onDone: (job: JobStatus) => void,
): Followed {
  const [followedId, setFollowedId] = useState(jobId);
  if (jobId && jobId !== followedId) setFollowedId(jobId);
  const job = useJob(followedId);

  const tell = useEffectEvent(() => job && onDone(job));
  const doneId = job?.state === "done" ? job.id : null;
  useEffect(() => {
    if (doneId) tell();
  }, [doneId]);

  return { job, isUnderWay: Boolean(followedId) && !isOver(job) };
}
