import { distanceMiles } from "@hailstep/geo";
import { isOnMap } from "@hailstep/storms";
import type { Feed, StormSignal } from "@hailstep/storms";
import { millisecondsInMinute } from "date-fns/constants";
import { groupBy, sortBy } from "es-toolkit";

const LINK_MILES = 2;
export const LINK_MS = 15 * millisecondsInMinute;

const feedOf = ({ sources }: StormSignal): Feed => sources[0].feed;
const timeOf = ({ occurredAt }: StormSignal): number => Date.parse(occurredAt);

function slotOf(signal: StormSignal, shift = 0): string {
  return `${signal.hazard} ${Math.floor(timeOf(signal) / LINK_MS) + shift}`;
}

/** How far apart two reports are, if they are near enough to be of one event. */
export function gapBetween(
  a: StormSignal,
  b: StormSignal,
): { miles: number; apart: number } | null {
  const { point } = a.sources[0];
  const apart = Math.abs(timeOf(a) - timeOf(b));
  if (!point || a.hazard !== b.hazard || apart > LINK_MS) return null;
  const miles = distanceMiles(point, b.geometry);
  return miles <= LINK_MILES ? { miles, apart } : null;
}

/** The nearest wins, then the closest in time, then the lowest event id. */
function finalOf(
  report: StormSignal,
  finals: Record<string, StormSignal[]>,
): StormSignal | undefined {
  const candidates = [-1, 0, 1]
    .flatMap((shift) => finals[slotOf(report, shift)] ?? [])
    .flatMap((final) => {
      const gap = gapBetween(report, final);
      const eventId = Number(final.sources[0].originalId);
      return gap ? { ...gap, final, eventId } : [];
    });
  return sortBy(candidates, ["miles", "apart", "eventId"])[0]?.final;
}

/**
 * Lets each final record absorb the preliminary reports that it matches. Links
 * are worked out afresh, so it makes no difference which arrived first.
 */
export function linkReports(signals: readonly StormSignal[]): StormSignal[] {
  const finals = groupBy(
    signals.filter((signal) => feedOf(signal) === "events" && isOnMap(signal)),
    (final) => slotOf(final),
  );
  const linked = signals.map((signal): StormSignal => {
    if (feedOf(signal) !== "spc" || signal.retired === "withdrawn")
      return signal;
    const replacedBy = finalOf(signal, finals)?.id ?? null;
    return { ...signal, replacedBy, retired: replacedBy ? "replaced" : null };
  });

  const absorbed = groupBy(linked, ({ replacedBy }) => replacedBy ?? "");
  return linked.map((signal) => {
    if (feedOf(signal) !== "events") return signal;
    const [current, ...others] = signal.sources;
    const own = others.filter(({ feed }) => feed === "events");
    const reports = sortBy(absorbed[signal.id] ?? [], ["occurredAt", "id"]);
    const theirs = reports.flatMap(({ sources }) => sources);
    return { ...signal, sources: [current, ...own, ...theirs] };
  });
}
