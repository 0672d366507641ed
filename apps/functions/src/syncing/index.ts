import type { Subject } from "../core";
import { pushChanges } from "./pushChanges";

export const syncing = { calls: { pushChanges } } satisfies Subject;
