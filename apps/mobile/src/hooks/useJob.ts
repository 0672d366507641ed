import { isOver } from "@hailstep/domain";
import type { JobStatus } from "@hailstep/domain";
import { useEffect, useState } from "react";
import type { Setback } from "../lib/Failure";
import { watchJob } from "../lib/firebase/Jobs";
import type { Watch } from "../lib/firebase/Watching";
import { useServices } from "./useServices";

/** What has been heard of a job, and why no more is heard, while that is so. */
export type WatchedJob = Partial<JobStatus> & { setback?: Setback };

/** Whether it is worth a wait: it has not ended, and its end would be heard. */
export function isUnderWay(job: WatchedJob | undefined): boolean {
  return job !== undefined && !job.setback && !isOver(job);
}

/** A job's live status, for an admin of its workspace. */
export function useJob(id: string | null | undefined): WatchedJob | undefined {
  const { firebase } = useServices();
  const [job, setJob] = useState<WatchedJob>();
  useEffect(() => {
    if (!id) return;
    const { retry, stop }: Watch = watchJob(firebase, id, {
      onNews: setJob,
      onFailure: (error) =>
        setJob((last) => {
          const known = last?.id === id ? last : { id };
          return isOver(known)
            ? known
            : { ...known, setback: { error, retry } };
        }),
    });
    return stop;
  }, [firebase, id]);
  if (!id) return undefined;
  return job?.id === id ? job : { id };
}
