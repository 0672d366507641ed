import { MILES_PER_DEGREE, simplifyArea } from "@hailstep/geo";
import { HAIL_SIZES } from "@hailstep/storms";
import type { SourceRef, StormSignal } from "@hailstep/storms";
import { minutesInDay } from "date-fns/constants";
import { subMinutes } from "date-fns/subMinutes";
import { round, sortBy, uniqBy } from "es-toolkit";
import { newSignal, sourceRef } from "../Delivery";
import type { Delivery } from "../Delivery";
import { clustersOf, outlineOf } from "./Clusters";
import { meshKey } from "./HailGrid";
import type { HailGrid } from "./HailGrid";

const BUCKET = "https://noaa-mrms-pds.s3.amazonaws.com/";
const CLOSED_DAY = "MRMS MESH, largest in 24 hours";
/** Far past any real swath, and about half of what a document can hold. */
const MAX_CORNERS = 25_000;

/** MRMS's regions, each by the latitude that its grid starts north of. */
const REGIONS = [
  [60, "ALASKA"],
  [30, "CONUS"],
  [25.5, "HAWAII"],
  [20, "CARIB"],
] as const;

function regionOf({ north }: HailGrid): string {
  return REGIONS.find(([least]) => north > least)?.[1] ?? "GUAM";
}

/** The same for the grids whose swaths take each other's place. */
export function seriesOf(grid: HailGrid): string {
  return `radar/${grid.day}/${grid.north},${grid.west}`;
}

export function isClosedDay({ minutes }: HailGrid): boolean {
  return minutes === minutesInDay;
}

export function isOfClosedDay({ sources }: StormSignal): boolean {
  return sources[0].product === CLOSED_DAY;
}

function sourceOf(grid: HailGrid): SourceRef {
  const { minutes, endedAt } = grid;
  const key = meshKey(minutes, endedAt, regionOf(grid));
  const span = minutes ? `largest in ${minutes} minutes` : "one scan";
  return sourceRef(
    {
      feed: "radar",
      product: isClosedDay(grid) ? CLOSED_DAY : `MRMS MESH, ${span}`,
      originalId: key.slice(key.lastIndexOf("/") + 1),
      url: BUCKET + key,
      issuedAt: endedAt,
      magnitude: 0,
      occurredAt: subMinutes(endedAt, minutes).toISOString(),
      point: null,
    },
    grid,
  );
}

/**
 * One signal for each cluster and each size that it reaches, from a closed
 * day's grid or from the hours of a running day.
 */
export function traceSwaths(
  latest: HailGrid,
  others: HailGrid[] = [],
): Delivery {
  const grids = sortBy(
    uniqBy([...others, latest], (grid) => `${grid.minutes} ${grid.endedAt}`),
    ["endedAt", "minutes"],
  );
  const series = seriesOf(latest);
  const version = isClosedDay(latest) ? latest.endedAt : "running";
  const layers = grids
    .map((grid) => ({ source: sourceOf(grid), levels: new Map(grid.cells) }))
    .reverse();

  const signals = clustersOf(grids, latest.columns).flatMap((cluster) => {
    const all = [...cluster.keys()];
    return HAIL_SIZES.flatMap((magnitude, below) => {
      const cells = all.filter((at) => (cluster.get(at) ?? 0) > below);
      const [newest, ...earlier] = layers
        .filter(({ levels }) =>
          cells.some((at) => (levels.get(at) ?? 0) > below),
        )
        .map(({ source }) => ({ ...source, magnitude }));
      if (!newest) return [];
      return newSignal(
        `${series}/${version}/${all[0]}/${magnitude}`,
        {
          kind: "radar",
          hazard: "hail",
          magnitude,
          basis: "estimated",
          occurredAt: (earlier.at(-1) ?? newest).occurredAt,
          endedAt: newest.issuedAt,
          day: latest.day,
          geometry: simplifyArea(outlineOf(cells, latest), MAX_CORNERS),
          status: "preliminary",
          precisionMiles: round(latest.step * MILES_PER_DEGREE, 3),
          sources: [newest, ...earlier],
          series,
        },
        latest,
      );
    });
  });
  return {
    feed: "radar",
    signals,
    series: [series],
    days: [latest.day],
    issuedAt: isClosedDay(latest) ? latest.endedAt : null,
    skipped: 0,
  };
}
