import type { Subject } from "../core";

export const weather = { calls: {} } satisfies Subject;
