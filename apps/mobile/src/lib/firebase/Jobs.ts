import { jobStatusSchema } from "@hailstep/domain";
import type { JobStatus } from "@hailstep/domain";
import { doc, onSnapshot } from "firebase/firestore";
import type { FirebaseClient } from "./Client";

/** Reports a job's status as it changes, or nothing where it cannot be read. */
export function watchJob(
  { db }: FirebaseClient,
  jobId: string,
  onStatus: (status: JobStatus | undefined) => void,
): () => void {
  return onSnapshot(
    doc(db, "jobs", jobId),
    (stored) => onStatus(jobStatusSchema.safeParse(stored.data()).data),
    () => onStatus(undefined),
  );
}
