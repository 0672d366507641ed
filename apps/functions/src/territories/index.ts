import type { Subject } from "../core";

export const territories = { calls: {} } satisfies Subject;
