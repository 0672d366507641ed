import type { LatLng } from "@hailstep/geo";
import { hazardSchema, isEvidence } from "@hailstep/storms";
import type { Hazard } from "@hailstep/storms";
import { orderBy } from "es-toolkit";
import { Palettes } from "../../constants";
import { t } from "../../i18n";
import { signalTitle, signalWhen } from "../weather";
import { DIAGRAM_SIZE, ROOF_MARK, diagram } from "./Diagram";
import { markup } from "@hailstep/file-formats";
import type { Markup } from "@hailstep/file-formats";
import type { Block } from "./Pages";
import { standingOf } from "./Entry";
import type { Entry } from "./Entry";

const { ink, edge } = Palettes.light;
const MARKS = [
  ["roof", ROOF_MARK],
  ["report", markup`<circle r="6" fill="${edge}" stroke="${ink}"/>`],
  ["area", markup`<path d="M-6-6H6V6H-6Z" fill="${edge}" stroke="${ink}"/>`],
] as const;

/** A record that its source has changed or taken back makes no headline. */
function peak(hazard: Hazard, entries: readonly Entry[]): Markup | undefined {
  const sound = entries.filter(
    ({ signal, change }) =>
      signal.hazard === hazard && isEvidence(signal) && !change,
  );
  const [most] = orderBy(
    sound,
    [({ signal }) => signal.magnitude, "miles"],
    ["desc", "asc"],
  );
  return (
    most &&
    markup`<div class="peak">
      <p class="small">${t(`evidence.pdf.${hazard}`)}</p>
      <p class="title">${signalTitle(most.signal)}</p>
      <p>${signalWhen(most.signal)}</p>
      <p class="small">${standingOf(most)}</p>
    </div>`
  );
}

/** The diagram, beside its key and the strongest of its records. */
export function overview(roof: LatLng, entries: readonly Entry[]): Block {
  const key = MARKS.map(
    ([name, mark]) =>
      markup`<p><svg viewBox="-10 -10 20 20">${mark}</svg>${t(`evidence.pdf.${name}`)}</p>`,
  );
  return {
    ...markup`<div class="overview">
      ${diagram(roof, entries)}
      <div>
        ${hazardSchema.options.map((hazard) => peak(hazard, entries))}
        <div class="key">${key}<p class="small">${t("evidence.pdf.drawn")}</p></div>
      </div>
    </div>`,
    height: DIAGRAM_SIZE + 14,
  };
}
