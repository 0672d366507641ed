import type { Subject } from "../core";

export const reports = { calls: {} } satisfies Subject;
