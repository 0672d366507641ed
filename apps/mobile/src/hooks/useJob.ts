import type { JobStatus } from "@hailstep/domain";
import { useEffect, useState } from "react";
import { watchJob } from "../lib/firebase/Jobs";
import { useServices } from "./useServices";

/** A job's live status, for an admin of its workspace. */
export function useJob(
  jobId: string | null | undefined,
): JobStatus | undefined {
  const { firebase } = useServices();
  const [status, setStatus] = useState<JobStatus>();
  useEffect(
    () => (jobId ? watchJob(firebase, jobId, setStatus) : undefined),
    [firebase, jobId],
  );
  return status?.id === jobId ? status : undefined;
}
