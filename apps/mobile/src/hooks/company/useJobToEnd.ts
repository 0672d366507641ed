import { useEffect, useEffectEvent, useState } from "react";
import { useJob } from "../useJob";
import type { WatchedJob } from "../useJob";

/** Follows a job until it ends, even once nothing names it any more. */
export function useJobToEnd(
  jobId: string | null | undefined,
  onDone: (job: WatchedJob) => void,
): WatchedJob | undefined {
  const [followedId, setFollowedId] = useState(jobId);
  if (jobId && jobId !== followedId) setFollowedId(jobId);
  const job = useJob(followedId);

  const tell = useEffectEvent(() => job && onDone(job));
  const doneId = job?.state === "done" ? job.id : null;
  useEffect(() => {
    if (doneId) tell();
  }, [doneId]);

  return job;
}
