import { plainWords } from "@hailstep/domain";
import type { PinStatus } from "@hailstep/domain";

/** Other products' words for each status. The first that matches holds. */
const STATUSES: [PinStatus | "do_not_knock", RegExp][] = [
  [
    "do_not_knock",
    /\b((do not|dont|no) (knock|solicit)|(do not|dont) contact|no (tocar|contactar))|^dn[kc]$/,
  ],
  ["not_interested", /\b(not? interes|lost|dead|declined|cancel|unqualified)/],
  [
    "no_answer",
    /\b(no (answer|contact)\b|not (at )?home|no one home|sin respuesta)/,
  ],
  [
    "new",
    /^(new|lead|new lead|open|not contacted|no contactad[oa]|unworked|nuevo)$/,
  ],
  ["appointment", /^(appointment|appt|cita|(inspection )?scheduled)\b/],
  [
    "customer",
    /^(past |current |closed |job |contract )?(customer|cliente?|sold|won|signed|approved|completed?|invoiced|paid|closed)$/,
  ],
  [
    "interested",
    /^(interes|prospect|(call|come|go) ?back|follow ?up|warm|hot|proposal)/,
  ],
];

export function statusIn(text: string): (typeof STATUSES)[0][0] | undefined {
  const words = plainWords(text).join(" ");
  return STATUSES.find(([, pattern]) => pattern.test(words))?.[0];
}
