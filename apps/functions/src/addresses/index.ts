import type { Subject } from "../core";

export const addresses = { calls: {} } satisfies Subject;
