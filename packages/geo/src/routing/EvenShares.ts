import { meanBy, minBy, range, sumBy } from "es-toolkit";
import { RADIANS } from "../Distance";
import type { LatLng } from "../Geometry";

const BEARINGS = range(4).map((eighth) => (eighth * Math.PI) / 4);

type Dot = { x: number; y: number; index: number };

/** The sum of squared distances from the middle: less is more compact. */
function spread(dots: Dot[]): number {
  const x = meanBy(dots, (dot) => dot.x);
  const y = meanBy(dots, (dot) => dot.y);
  return sumBy(dots, (dot) => (dot.x - x) ** 2 + (dot.y - y) ** 2);
}

/** Makes the straight cut that leaves the tightest halves, and cuts those. */
function divide(dots: Dot[], shares: number): Dot[][] {
  if (shares <= 1) return [dots];
  const fewer = Math.floor(shares / 2);
  const size = Math.round((dots.length * fewer) / shares);
  const rest = dots.length - size;
  const cuts = BEARINGS.flatMap((bearing) => {
    const [east, north] = [Math.sin(bearing), Math.cos(bearing)];
    const line = [...dots].sort(
      (a, b) => (a.x - b.x) * east + (a.y - b.y) * north || a.index - b.index,
    );
    return [
      [line.slice(0, size), line.slice(size)],
      [line.slice(rest), line.slice(0, rest)],
    ];
  });
  const [small = [], large = []] =
    minBy(cuts, (cut) => sumBy(cut, spread)) ?? [];
  return [...divide(small, fewer), ...divide(large, shares - fewer)];
}

/** Compact groups whose sizes differ by at most one, each in the order given. */
export function evenShares<Point extends LatLng>(
  points: readonly Point[],
  shares: number,
): Point[][] {
  const squeeze = Math.cos((points[0]?.lat ?? 0) * RADIANS);
  const dots = points.map(({ lat, lng }, index) => ({
    x: lng * squeeze,
    y: lat,
    index,
  }));
  return divide(dots, shares).map((share) =>
    share
      .sort((a, b) => a.index - b.index)
      .map(({ index }) => points[index] as Point),
  );
}
