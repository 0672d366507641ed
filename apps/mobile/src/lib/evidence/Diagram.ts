import { MILES_PER_DEGREE, RADIANS, partsOf } from "@hailstep/geo";
import type { LatLng, Position } from "@hailstep/geo";
import { minBy, range, round, sortBy } from "es-toolkit";
import { Palettes } from "../../constants";
import { t } from "../../i18n";
import { signalColour } from "../weather";
import { markup } from "@hailstep/file-formats";
import type { Markup } from "@hailstep/file-formats";
import type { Entry } from "./Entry";

export const DIAGRAM_SIZE = 330;
const HALF = DIAGRAM_SIZE / 2;
/** The radius of the outer ring, which holds every record. */
const RING = 145;
const { ink, muted, chalk, outline } = Palettes.light;

export const ROOF_MARK = markup`<path d="M0-9 9 0H6V8H-6V0H-9Z" fill="${chalk}" stroke="#fff" stroke-width="1.5"/>`;

type Spot = [number, number];
type Project = (at: Position) => Spot;

const BADGE_ROOM = 20;
/** Steps outwards along a spiral, the first of them none. */
const ASIDE = range(80).map((step): Spot => {
  const far = Math.sqrt(step) * 8;
  return [round(far * Math.cos(step * 2.4)), round(far * Math.sin(step * 2.4))];
});

/** Over a few miles the earth is flat to within a pixel. */
function projection(roof: LatLng, pixelsPerMile: number): Project {
  const north = MILES_PER_DEGREE * pixelsPerMile;
  const east = north * Math.cos(roof.lat * RADIANS);
  return ([lng, lat]) => [
    round((lng - roof.lng) * east, 1),
    round((roof.lat - lat) * north, 1),
  ];
}

/** A point's own place, or the corner of an area that is nearest to mid-view. */
function labelSpot({ signal }: Entry, project: Project): Spot | undefined {
  const { geometry } = signal;
  if (geometry.type === "Point") return project(geometry.coordinates);
  const corners = partsOf(geometry).flat(2).map(project);
  return minBy(
    corners.filter((spot) => Math.hypot(...spot) < HALF - BADGE_ROOM / 2),
    (spot) => Math.abs(Math.hypot(...spot) - RING * 0.7),
  );
}

function areaOf({ signal }: Entry, project: Project): Markup | null {
  const { geometry } = signal;
  if (geometry.type === "Point") return null;
  const rings = partsOf(geometry).flat();
  const path = rings.map((ring) => `M${ring.map(project).join("L")}Z`).join("");
  return markup`<path d="${path}" fill="${signalColour(signal).fill}" fill-opacity="0.35" fill-rule="evenodd" stroke="${muted}" stroke-width="0.7"/>`;
}

/** A record's number in its colour: round for a report, square for an area. */
export function badge({ signal }: Entry, index: number): Markup {
  const colour = signalColour(signal);
  const corner = signal.geometry.type === "Point" ? 9 : 2;
  return markup`<rect x="-9" y="-9" width="18" height="18" rx="${corner}" fill="${colour.fill}" stroke="${ink}"/>
    <text y="4" fill="${colour.ink}" font-size="11" font-weight="700" text-anchor="middle">${index + 1}</text>`;
}

/** One that would hide the roof or another moves aside, on a line from its place. */
function badges(entries: readonly Entry[], project: Project): Markup[] {
  const taken: Spot[] = [[0, 0]];
  const isFree = ([x, y]: Spot): boolean =>
    taken.every(
      (other) => Math.hypot(x - other[0], y - other[1]) >= BADGE_ROOM,
    );
  const placed = entries.flatMap((entry, index) => {
    const spot = labelSpot(entry, project);
    if (!spot) return [];
    const tries = ASIDE.map(([x, y]): Spot => [spot[0] + x, spot[1] + y]);
    const free = tries.find(isFree) ?? spot;
    taken.push(free);
    return { from: String(spot), to: String(free), mark: badge(entry, index) };
  });
  return [
    ...placed.map(
      ({ from, to }) => markup`<path d="M${from}L${to}" stroke="${ink}"/>`,
    ),
    ...placed.map(
      ({ to, mark }) => markup`<g transform="translate(${to})">${mark}</g>`,
    ),
  ];
}

/** Our own drawing, since no map's imagery may go into a document. */
export function diagram(roof: LatLng, entries: readonly Entry[]): Markup {
  const reach = Math.ceil(Math.max(2, ...entries.map(({ miles }) => miles)));
  const project = projection(roof, RING / reach);
  const layers = sortBy(entries, [({ signal }) => signal.magnitude]);
  const rings = [0.5, 1].map(
    (share) => markup`
      <circle r="${RING * share}" fill="none" stroke="${outline}" stroke-dasharray="3 4"/>
      <text y="${RING * share + 12}" fill="${muted}">${reach * share} mi</text>`,
  );
  return markup`<svg viewBox="${-HALF} ${-HALF} ${DIAGRAM_SIZE} ${DIAGRAM_SIZE}" font-size="10" text-anchor="middle" fill="${ink}">
    ${layers.map((entry) => areaOf(entry, project))}
    ${rings} ${badges(entries, project)} ${ROOF_MARK}
    <g transform="translate(${HALF - 18} ${12 - HALF})">
      <path d="M0 0 5 16 0 12-5 16Z"/><text y="28">${t("evidence.pdf.north")}</text>
    </g>
    <g transform="translate(${12 - HALF} ${HALF - 12})">
      <path d="M0-5V0H${RING / reach}V-5" fill="none" stroke="${ink}" stroke-width="1.5"/>
      <text x="${RING / reach / 2}" y="-8">1 mi</text>
    </g>
  </svg>`;
}
