import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { doorOf, outcomeSchema, stageSchema } from "../src";
import { ROOF, testWorkspace } from "./TestWorkspace";

const HOUR = 3_600_000;
/** The first two territories overlap, and some doors lie in neither. */
const NORTH = {
  type: "Polygon",
  coordinates: [
    [
      [-97.6, 35.47],
      [-97.4, 35.47],
      [-97.5, 35.56],
      [-97.6, 35.47],
    ],
  ],
};

const pickFrom = (rows, n) => rows[n % rows.length];
const placeOf = (n) => ({ lat: ROOF.lat + (n % 9) / 70, lng: ROOF.lng });
const dealRef = (deal) => ({ pinId: deal?.pinId, dealId: deal?.id });

/** Each gives a change's payload. One that is refused does nothing, as in life. */
const PAYLOADS = {
  dropPin: (_, n) => ({ ...ROOF, ...placeOf(n), pinId: randomUUID() }),
  logOutcome: (work, n, text) => ({
    pinId: pickFrom(work.rows("pins"), n >> 4)?.id ?? randomUUID(),
    visitId: randomUUID(),
    door: { ...ROOF, ...placeOf(n) },
    outcome: pickFrom([...outcomeSchema.options, "appointment"], n),
    note: text,
    contact: n % 3 ? null : { name: "Sample Homeowner", phone: "4055550101" },
    followUpAt: n % 2 ? null : work.now(),
  }),
  undoOutcome(work, n) {
    const visit = pickFrom(work.rows("visits"), n);
    return { pinId: visit?.pinId, visitId: visit?.id };
  },
  moveDeal: (work, n) => ({
    ...dealRef(pickFrom(work.rows("deals"), n >> 4)),
    stage: pickFrom(stageSchema.options, n),
  }),
  editDeal: (work, n) => ({
    ...dealRef(pickFrom(work.rows("deals"), n)),
    noteId: randomUUID(),
    details: { value: n / 100 },
  }),
  movePin: (work, n) => ({
    pinId: pickFrom(work.rows("pins"), n >> 4)?.id,
    ...placeOf(n),
  }),
  deletePin: (work, n) => ({ pinId: pickFrom(work.rows("pins"), n)?.id }),
  createRoute: (work) => ({
    routeId: randomUUID(),
    name: "Sample route",
    assigneeId: work.rows("teammates")[0].id,
    start: placeOf(0),
    stops: work.rows("pins").map((pin) => ({ ...doorOf(pin), id: pin.id })),
  }),
  saveWatchArea: (_, n) => ({
    ...placeOf(n),
    id: `area-${n % 2}`,
    name: "Sample area",
    miles: 25,
  }),
};
const COMMON = ["dropPin", "moveDeal", ...Array(6).fill("logOutcome")];

export const anyHistory = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(PAYLOADS), ...COMMON),
    who: fc.nat(2),
    n: fc.noBias(fc.nat(2_000_000)),
    hoursLater: fc.constantFrom(0, 0, 1, 7, 30, 400),
    text: fc.string({ unit: fc.constantFrom(...'a"\\,{]\n\r\u2028ñ🏠') }),
  }),
  { minLength: 20, maxLength: 80, size: "max" },
);

/** A team in memory. `play` gives the edits that a history makes. */
export function randomTeam() {
  const work = testWorkspace();
  const members = ["admin", "admin", "rep"].map((role) => work.addMember(role));
  const territories = [work.addTerritory([]), work.addTerritory([], NORTH)];
  const play = (history) =>
    history.flatMap(({ name, who, n, hoursLater, text }) => {
      work.advance(hoursLater * HOUR);
      return members[who].save(name, PAYLOADS[name](work, n, text)).edits ?? [];
    });
  return { work, members, territories, play };
}
