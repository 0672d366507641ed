import type { Subject } from "../core";
import { reviveJobs } from "./reviveJobs";

export * from "./Job";
export * from "./Later";
export * from "./Phases";
export * from "./Runner";

export const jobs = { calls: {}, schedules: [reviveJobs] } satisfies Subject;
