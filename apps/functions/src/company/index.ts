import type { Subject } from "../core";

export const company = { calls: {} } satisfies Subject;
