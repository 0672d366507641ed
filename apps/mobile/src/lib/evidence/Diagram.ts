import { MILES_PER_DEGREE, RADIANS, partsOf } from "@hailstep/geo";
import type { LatLng, Position } from "@hailstep/geo";
import { groupBy, minBy, round, sortBy } from "es-toolkit";
import { Palettes } from "../../constants";
import { t } from "../../i18n";
import { signalColour } from "../weather";
import { markup } from "./Markup";
import type { Markup } from "./Markup";
import type { Entry } from "./Entry";

export const DIAGRAM_SIZE = 330;
const HALF = DIAGRAM_SIZE / 2;
/** The radius of the outer ring, which holds every record. */
const RING = 145;
const { ink, muted, chalk, outline } = Palettes.light;

export const ROOF_MARK = markup`<path d="M0-9 9 0H6V8H-6V0H-9Z" fill="${chalk}" stroke="#fff" stroke-width="1.5"/>`;

type Spot = [number, number];
type Project = (at: Position) => Spot;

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
    corners.filter((spot) => Math.hypot(...spot) < RING),
    (spot) => Math.abs(Math.hypot(...spot) - RING * 0.7),
  );
}

function shapeOf({ signal }: Entry, project: Project): Markup {
  const { geometry, kind } = signal;
  const { fill } = signalColour(signal);
  if (geometry.type === "Point") {
    const [x, y] = project(geometry.coordinates);
    return markup`<circle cx="${x}" cy="${y}" r="6" fill="${fill}" stroke="${ink}"/>`;
  }
  const rings = partsOf(geometry).flat();
  const path = rings.map((ring) => `M${ring.map(project).join("L")}Z`).join("");
  const opacity = kind === "warning" ? 0.1 : 0.4;
  return markup`<path d="${path}" fill="${fill}" fill-opacity="${opacity}" fill-rule="evenodd" stroke="${muted}" stroke-width="0.7"/>`;
}

/** Records at one spot share a label. */
function numbers(entries: readonly Entry[], project: Project): Markup[] {
  const placed = entries.flatMap((entry, index) => {
    const spot = labelSpot(entry, project);
    return spot ? [{ spot, number: index + 1 }] : [];
  });
  const near = groupBy(placed, ({ spot }) =>
    String(spot.map((along) => Math.round(along / 12))),
  );
  return Object.values(near).map((together) => {
    const [x, y] = together[0]?.spot ?? [0, 0];
    const label = together.map(({ number }) => number).join(", ");
    return markup`<text x="${x}" y="${y - 10}" font-size="12" font-weight="700">${label}</text>`;
  });
}

/** Our own drawing, since no map's imagery may go into a document. */
export function diagram(roof: LatLng, entries: readonly Entry[]): Markup {
  const reach = Math.ceil(Math.max(2, ...entries.map(({ miles }) => miles)));
  const project = projection(roof, RING / reach);
  const layers = sortBy(entries, [
    ({ signal }) => signal.geometry.type === "Point",
    ({ signal }) => signal.magnitude,
  ]);
  const rings = [0.5, 1].map(
    (share) => markup`
      <circle r="${RING * share}" fill="none" stroke="${outline}" stroke-dasharray="3 4"/>
      <text y="${RING * share + 12}" fill="${muted}">${reach * share} mi</text>`,
  );
  return markup`<svg viewBox="${-HALF} ${-HALF} ${DIAGRAM_SIZE} ${DIAGRAM_SIZE}" font-size="10" text-anchor="middle" fill="${ink}">
    ${layers.map((entry) => shapeOf(entry, project))}
    ${rings} ${ROOF_MARK} ${numbers(entries, project)}
    <g transform="translate(${HALF - 18} ${12 - HALF})">
      <path d="M0 0 5 16 0 12-5 16Z"/><text y="28">${t("evidence.pdf.north")}</text>
    </g>
    <g transform="translate(${12 - HALF} ${HALF - 12})">
      <path d="M0-5V0H${RING / reach}V-5" fill="none" stroke="${ink}" stroke-width="1.5"/>
      <text x="${RING / reach / 2}" y="-8">1 mi</text>
    </g>
  </svg>`;
}
