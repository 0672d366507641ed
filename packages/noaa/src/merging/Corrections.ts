import type { StormSignal } from "@hailstep/storms";
import { gapBetween } from "./Linking";
import { revised } from "./Revisions";

const isListed = ({ retired }: StormSignal): boolean => retired !== "withdrawn";

function onlyMatch(
  report: StormSignal,
  others: StormSignal[],
): StormSignal | undefined {
  const matches = others.filter((other) => gapBetween(report, other));
  return matches.length === 1 ? matches[0] : undefined;
}

/**
 * SPC rows have no id, so a corrected time or place shows only as one row gone
 * and another come. Where each matches the other alone, they are one report.
 */
export function pairCorrections(
  before: readonly StormSignal[],
  after: readonly StormSignal[],
): StormSignal[] {
  const wasListed = new Set(before.filter(isListed).map(({ id }) => id));
  const gone = after.filter((s) => wasListed.has(s.id) && !isListed(s));
  const come = after.filter((s) => !wasListed.has(s.id) && isListed(s));
  const paired = new Map<string, StormSignal>();
  for (const old of gone) {
    const fresh = onlyMatch(old, come);
    if (!fresh || onlyMatch(fresh, gone) !== old) continue;
    paired.set(old.id, { ...old, replacedBy: fresh.id });
    paired.set(fresh.id, revised(fresh, old.sources));
  }
  return after.map((signal) => paired.get(signal.id) ?? signal);
}
