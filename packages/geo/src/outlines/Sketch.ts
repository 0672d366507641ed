import { distanceMiles } from "../Distance";
import { partsOf, toLatLng, toPosition } from "../Geometry";
import type { Area, LatLng, Position, Ring } from "../Geometry";
import { untangleArea } from "./Clipping";
import { insideTest } from "./Inside";
import { areaOfParts, closeRing } from "./Shapes";
import { simplifyLine, spanOf } from "./Simplify";
import { squareMilesOf } from "./Size";

/** A traced line may stray by this share of its size, which drops a finger's wobble. */
const TRACE_TOLERANCE = 0.012;

/** An outline being drawn. A ring within another is a hole; any other is a part. */
export type Sketch = {
  /** Corners, without the closing one. */
  rings: Position[][];
  /** Whether taps go on adding corners to the last ring. */
  isOpen: boolean;
};

export type Corner = { ring: number; at: number };

function polygonOf(ring: Ring): Area {
  return { type: "Polygon", coordinates: [ring] };
}

export function sketchOf(area: Area | null | undefined): Sketch {
  if (!area) return { rings: [[]], isOpen: true };
  const isClosed = (ring: Ring): boolean => `${ring[0]}` === `${ring.at(-1)}`;
  const rings = partsOf(area)
    .flat()
    .map((ring) => (isClosed(ring) ? ring.slice(0, -1) : ring));
  return { rings, isOpen: false };
}

/** Rings of under three corners are left out. */
export function areaOfSketch({ rings }: Sketch): Area | null {
  const largestFirst = rings
    .filter((corners) => corners.length >= 3)
    .map((corners, order) => {
      const part = [closeRing(corners)];
      const alone = polygonOf(closeRing(corners));
      const [size, holds] = [squareMilesOf(alone), insideTest(alone)];
      return {
        corners: corners.map(toLatLng),
        order,
        part,
        size,
        holds,
        isHole: false,
      };
    })
    .sort((a, b) => b.size - a.size);

  largestFirst.forEach((ring, index) => {
    const { corners } = ring;
    const around = largestFirst
      .slice(0, index)
      .reverse()
      .find(({ holds }) => corners.filter(holds).length * 2 > corners.length);
    ring.isHole = around?.isHole === false;
    if (ring.isHole) around?.part.push(...ring.part);
  });
  return areaOfParts(
    largestFirst
      .filter(({ isHole }) => !isHole)
      .sort((a, b) => a.order - b.order)
      .map(({ part }) => part),
  );
}

function spliced(
  sketch: Sketch,
  { ring, at }: Corner,
  removed: number,
  ...added: LatLng[]
): Sketch {
  const corners = [...(sketch.rings[ring] ?? [])];
  corners.splice(at, removed, ...added.map(toPosition));
  const rings = sketch.rings.map((held, i) => (i === ring ? corners : held));
  return { ...sketch, rings };
}

export function moveCorner(sketch: Sketch, corner: Corner, to: LatLng): Sketch {
  return spliced(sketch, corner, 1, to);
}

export function insertCorner(
  sketch: Sketch,
  after: Corner,
  at: LatLng,
): Sketch {
  return spliced(sketch, { ...after, at: after.at + 1 }, 0, at);
}

/** Each corner, with the next one round its ring. */
export function sidesOf({
  rings,
}: Sketch): (Corner & { from: Position; to: Position })[] {
  return rings.flatMap((corners, ring) =>
    corners.map((from, at) => {
      const to = corners[(at + 1) % corners.length] as Position;
      return { ring, at, from, to };
    }),
  );
}

/** Goes on with the open ring, or else bends the nearest side. */
export function addCorner(sketch: Sketch, point: LatLng): Sketch {
  const ring = sketch.rings.length - 1;
  if (sketch.isOpen) return spliced(sketch, { ring, at: Infinity }, 0, point);
  const [nearest] = sidesOf(sketch)
    .map(({ from, to, ...corner }) => {
      const side = polygonOf([from, to]);
      return { corner, miles: distanceMiles(point, side) };
    })
    .sort((a, b) => a.miles - b.miles);
  return nearest ? insertCorner(sketch, nearest.corner, point) : sketch;
}

/** A finished ring goes with its third corner. */
export function removeCorner(sketch: Sketch, corner: Corner): Sketch {
  const { isOpen } = sketch;
  const rings = spliced(sketch, corner, 1).rings.filter(
    (corners, ring, all) =>
      corners.length >= 3 || (isOpen && ring === all.length - 1),
  );
  return rings.length > 0 ? { rings, isOpen } : sketchOf(null);
}

function withRing(sketch: Sketch, corners: Position[]): Position[][] {
  return [...sketch.rings.filter((held) => held.length >= 3), corners];
}

export function startRing(sketch: Sketch): Sketch {
  return { rings: withRing(sketch, []), isOpen: true };
}

/** A finger seldom stops where it began, and the overshoot makes a small loop. */
function mainLoopOf(ring: Ring): Ring {
  const whole = ring.length > 3 && untangleArea(polygonOf(ring));
  const loops = whole ? partsOf(whole).flat() : [];
  const sizeOf = (loop: Ring): number => squareMilesOf(polygonOf(loop));
  return loops.sort((a, b) => sizeOf(b) - sizeOf(a))[0] ?? [];
}

/** Adds a finger's path as a ring, with few enough corners to drag. */
export function traceRing(sketch: Sketch, path: readonly LatLng[]): Sketch {
  const traced = closeRing(path.map(toPosition));
  const tolerance = spanOf(traced) * TRACE_TOLERANCE;
  const corners = mainLoopOf(simplifyLine(traced, tolerance)).slice(0, -1);
  if (corners.length < 3) return sketch;
  return { rings: withRing(sketch, corners), isOpen: false };
}
