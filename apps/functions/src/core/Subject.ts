import type { CallName } from "@hailstep/domain";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import type { CallableOptions } from "firebase-functions/v2/https";
import type { Job } from "../jobs";
import type { Handlers } from "./Callable";
import type { Server } from "./Server";

/** Short work. Anything long starts a job. */
export type Schedule = {
  name: string;
  /** In Cloud Scheduler's words, such as "every 5 minutes". */
  schedule: string;
  run(server: Server): Promise<void>;
};

/** Runs at least once for each write, in any order. */
export type Trigger = {
  name: string;
  document: string;
  run(
    write: { before: DocumentSnapshot; after: DocumentSnapshot },
    server: Server,
  ): Promise<void>;
};

/** For calls that hold tens of megabytes each. By default, 80 share an instance. */
export const ROOMY = {
  memory: "1GiB",
  concurrency: 4,
  timeoutSeconds: 180,
} as const;

/** All that one folder of the server deploys. */
export type Subject = {
  calls: Partial<Handlers<CallName>>;
  callOptions?: Partial<Record<CallName, CallableOptions>>;
  jobs?: Job[];
  schedules?: Schedule[];
  triggers?: Trigger[];
};
