import { jobStatusSchema } from "@hailstep/domain";
import type { JobStatus } from "@hailstep/domain";
import { doc, onSnapshot } from "firebase/firestore";
import type { DocumentSnapshot } from "firebase/firestore";
import { Failure } from "../Failure";
import type { FirebaseClient } from "./Client";
import { WITH_METADATA } from "./Listeners";
import { keepWatching } from "./Watching";
import type { Watch, Watcher } from "./Watching";

export function watchJob(
  { db }: FirebaseClient,
  jobId: string,
  { onNews, onFailure }: Watcher<JobStatus>,
): Watch {
  return keepWatching<DocumentSnapshot>(
    (observer) => onSnapshot(doc(db, "jobs", jobId), WITH_METADATA, observer),
    {
      onFailure,
      onNews(stored) {
        const status = jobStatusSchema.safeParse(stored.data()).data;
        if (status) onNews(status);
        else onFailure(new Failure("unexpected"));
      },
    },
  );
}
