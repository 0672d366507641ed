import { FileProblem } from "@hailstep/file-formats";
import type { SkipReason } from "@hailstep/domain";
import { delay } from "es-toolkit";
import { t, tCode } from "../../i18n";
import { describeError } from "../Failure";

const MAX_BUSY_MS = 80;

export function describeImportError(error: unknown): string {
  if (!(error instanceof FileProblem)) return describeError(error);
  const reason = error.values.reason as SkipReason | undefined;
  const cause = reason ? t(`addresses.skip.${reason}`) : "";
  return tCode(error.reason, { ...error.values, cause });
}

/** Reports a long reading's progress now and then, and lets the screen draw it. */
export function pausing(
  report: (share: number) => void,
  signal?: AbortSignal,
): (share: number) => Promise<void> {
  let lastPause = Date.now();
  return async (share) => {
    if (Date.now() - lastPause < MAX_BUSY_MS) return;
    report(share);
    await delay(1, { signal });
    lastPause = Date.now();
  };
}
