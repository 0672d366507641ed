import { qualifies, scoreOf } from "@hailstep/storms";
import type { SourceRef, StormSignal } from "@hailstep/storms";
import type { Delivery } from "../Delivery";

/** A reissue changes nearly every row as text, so only the values count. */
function saysTheSame(a: SourceRef, b: SourceRef): boolean {
  return (
    a.feed === b.feed &&
    a.magnitude === b.magnitude &&
    a.occurredAt === b.occurredAt &&
    a.point?.lat === b.point?.lat &&
    a.point?.lng === b.point?.lng
  );
}

function isBefore(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && a < b;
}

export function revised(
  signal: StormSignal,
  earlier: SourceRef[],
): StormSignal {
  const status = "revised";
  const { total: score } = scoreOf({ ...signal, status });
  return { ...signal, status, score, sources: [signal.sources[0], ...earlier] };
}

/** A report once its own source has listed it again. */
export function reissueReport(
  held: StormSignal,
  fresh: StormSignal,
): StormSignal {
  const [current, ...earlier] = held.sources;
  const [given] = fresh.sources;
  if (isBefore(given.issuedAt, current.absentSince ?? current.issuedAt)) {
    const isKnown = held.sources.some((source) => saysTheSame(source, given));
    return isKnown ? held : revised(held, [...earlier, given]);
  }

  const listed = { ...current, absentSince: null };
  const standing = {
    retired: qualifies(fresh) ? null : ("withdrawn" as const),
    replacedBy: null,
  };
  if (saysTheSame(current, given)) {
    return { ...held, ...standing, sources: [listed, ...earlier] };
  }
  const others = earlier.filter((source) => !saysTheSame(source, given));
  return revised({ ...fresh, ...standing }, [listed, ...others]);
}

/**
 * A report that its source no longer lists. Whole office-months drop out of
 * Storm Events by accident, so such a record stays. An SPC row was taken back.
 */
export function unlistReport(
  held: StormSignal,
  delivery: Delivery,
): StormSignal {
  if (delivery.feed === "spc") {
    if (held.retired === "withdrawn") return held;
    return { ...held, retired: "withdrawn", replacedBy: null };
  }
  const [current, ...earlier] = held.sources;
  if (current.absentSince || !isBefore(current.issuedAt, delivery.issuedAt)) {
    return held;
  }
  const absent = { ...current, absentSince: delivery.issuedAt };
  return { ...held, sources: [absent, ...earlier] };
}
