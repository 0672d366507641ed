import type { Subject } from "../core";
import { copyName } from "./copyName";

export const team = { calls: {}, triggers: [copyName] } satisfies Subject;
