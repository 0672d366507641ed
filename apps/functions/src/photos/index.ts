import type { Subject } from "../core";

export const photos = { calls: {} } satisfies Subject;
