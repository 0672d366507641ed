import {
  boundsOf,
  distanceMiles,
  isInBounds,
  partsOf,
  toLatLng,
} from "@hailstep/geo";
import type { Position } from "@hailstep/geo";
import { isOnMap, qualifies } from "@hailstep/storms";
import type { SignalKind, StormSignal } from "@hailstep/storms";
import { isEqual, maxBy, orderBy, uniqBy } from "es-toolkit";
import type { Delivery } from "../Delivery";
import { isOfClosedDay } from "../radar/Swaths";
import { pairCorrections } from "./Corrections";
import { linkReports } from "./Linking";
import { reissueReport, unlistReport } from "./Revisions";

/** A warning is shown as its first message with the largest size or speed. */
function addMessage(held: StormSignal, fresh: StormSignal): StormSignal {
  const sources = orderBy(
    uniqBy(
      [...held.sources, ...fresh.sources],
      ({ issuedAt, url }) => `${issuedAt} ${url}`,
    ),
    ["magnitude", "issuedAt", "url"],
    ["desc", "asc", "asc"],
  ) as StormSignal["sources"];
  return { ...(sources[0] === held.sources[0] ? held : fresh), sources };
}

function retrace(held: StormSignal, fresh: StormSignal): StormSignal {
  const filesOf = ({ sources }: StormSignal): string[] =>
    sources.map(({ originalId }) => originalId);
  const isSame =
    isOnMap(held) &&
    isEqual(filesOf(held), filesOf(fresh)) &&
    isEqual(held.geometry, fresh.geometry);
  return isSame ? held : fresh;
}

/** Points a swath that has gone at the largest size now traced over it. */
function supersede(held: StormSignal, { signals }: Delivery): StormSignal {
  if (!isOnMap(held) || held.geometry.type === "Point") return held;
  const corner = toLatLng(partsOf(held.geometry).flat(2)[0] as Position);
  const isOver = ({ magnitude, geometry }: StormSignal): boolean =>
    magnitude <= held.magnitude &&
    isInBounds(boundsOf(geometry), corner) &&
    distanceMiles(corner, geometry) < (held.precisionMiles ?? 0) / 4;
  const heir = maxBy(signals.filter(isOver), ({ magnitude }) => magnitude);
  return { ...held, retired: "replaced", replacedBy: heir?.id ?? null };
}

const MERGERS: Record<SignalKind, typeof retrace> = {
  report: reissueReport,
  radar: retrace,
  warning: addMessage,
};

/** Hours that come after their day has closed have nothing to add. */
function isOutdated(held: readonly StormSignal[], delivery: Delivery): boolean {
  return held.some(
    (signal) =>
      delivery.series.includes(signal.series) &&
      isOfClosedDay(signal) &&
      (signal.endedAt ?? "") > (delivery.issuedAt ?? ""),
  );
}

/** All the signals after a delivery. None is ever dropped: some retire. */
export function mergeDelivery(
  held: readonly StormSignal[],
  delivery: Delivery,
): StormSignal[] {
  if (isOutdated(held, delivery)) return [...held];
  const listed = new Set(delivery.signals.map(({ id }) => id));
  const unlist = delivery.feed === "radar" ? supersede : unlistReport;
  const signals = new Map(
    held.map((signal) => {
      const hasGone =
        delivery.series.includes(signal.series) && !listed.has(signal.id);
      return [signal.id, hasGone ? unlist(signal, delivery) : signal];
    }),
  );
  for (const fresh of delivery.signals) {
    const known = signals.get(fresh.id);
    if (known) signals.set(fresh.id, MERGERS[fresh.kind](known, fresh));
    else if (qualifies(fresh)) signals.set(fresh.id, fresh);
  }
  const merged = [...signals.values()];
  return linkReports(
    delivery.feed === "spc" ? pairCorrections(held, merged) : merged,
  );
}
