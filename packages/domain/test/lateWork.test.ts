import { millisecondsInDay as DAY } from "date-fns/constants";
import { randomUUID as newId } from "node:crypto";
import { holding, housePinId, maySee, pins, withRole } from "../src";
import { ROOF, testWorkspace } from "./TestWorkspace";

const LATER = "2026-09-09T15:00:00.000Z";
const SAM = { name: "Sam Sample", phone: "405 555 0100" };
const QUIET = { edits: [], notices: [] };
const start = { lat: ROOF.lat, lng: ROOF.lng };
const routeId = "route";

let work, admin, rep, pinId, otherId;
beforeEach(() => {
  work = testWorkspace();
  [admin, rep] = [work.addMember("admin"), work.addMember()];
  work.addTerritory([rep]);
  [pinId, otherId] = [admin.dropPin(), admin.dropPin()];
});

function book(member, more = {}) {
  const ids = { pinId, visitId: newId(), ...more };
  const form = { outcome: "appointment", followUpAt: LATER, contact: SAM };
  return { ids, ...member.save("logOutcome", { ...ids, ...form, door: ROOF }) };
}

function send({ id: assigneeId }) {
  const stops = [pinId, otherId].map((id) => ({ id, ...ROOF }));
  admin.save("createRoute", { routeId, name: "Elm", assigneeId, start, stops });
}

const scheduled = () => ({ dueAt: LATER, note: "", assigneeId: rep.id });
const counts = () =>
  ["visits", "followUps", "deals"].map((table) => work.rows(table).length);

test("edits that were queued for a deleted pin, or for its rows, land quietly", () => {
  const { visitId } = book(rep).ids;
  const alias = book(rep).ids.visitId;
  admin.save("deletePin", { pinId });
  for (const [name, more] of [
    ["movePin", start],
    ["setAddress", { address: "1 Sample St" }],
    ["fillAddress", { address: "1 Sample St" }],
    ["undoDrop"],
    ["deletePin"],
    ["undoOutcome", { visitId }],
    ["completeFollowUp", { followUpId: visitId }],
    ["rescheduleFollowUp", { followUpId: visitId, ...scheduled() }],
    ["moveDeal", { dealId: visitId, stage: "inspected" }],
    ["moveDeal", { dealId: alias, stage: "inspected" }],
  ]) {
    const answers = [rep, work.addMember()].map((member) =>
      member.save(name, { pinId, ...more }),
    );
    expect([name, ...answers]).toEqual([name, QUIET, { refusal: "not_found" }]);
  }
});

test("a skip lands quietly on a route that was handed on, and whole on one that lost a stop", () => {
  const outsider = work.addMember();
  const skip = { routeId, pinIds: [pinId, otherId] };
  send(outsider);
  admin.save("deletePin", { pinId });
  outsider.save("skipStops", skip);
  expect(work.row("routes", routeId).skippedStops).toEqual([otherId]);
  admin.save("reassignRoute", { routeId, assigneeId: rep.id });
  expect(outsider.save("reopenStops", skip)).toEqual(QUIET);
});

describe("a queued appointment is recorded whole", () => {
  test.each([
    ["deleteRoute", () => ({ routeId })],
    ["reassignRoute", () => ({ routeId, assigneeId: rep.id })],
    ["markDoNotKnock", () => ({ pinId })],
  ])("at a hidden stop that %s has taken from its rep", (name, payload) => {
    const outsider = work.addMember();
    send(outsider);
    admin.save(name, payload());
    book(outsider);
    expect(counts()).toEqual([1, 1, 1]);
  });

  test("at a pin that was moved out of the territory", () => {
    admin.save("movePin", { pinId, lat: 36, lng: -97 });
    book(rep);
    expect(counts()).toEqual([1, 1, 1]);
  });

  test("from an admin who has been made a rep", () => {
    const demoted = work.addMember("admin");
    const { actor } = demoted;
    Object.assign(actor, withRole(actor, "rep", new Date(work.now())));
    book(demoted);
    expect(counts()).toEqual([1, 1, 1]);
  });

  test("29 days after the territory was lost", () => {
    work.unassign(rep);
    work.advance(29 * DAY);
    book(rep);
    expect(counts()).toEqual([1, 1, 1]);
  });

  test("where the Membership does not say when it was lost", () => {
    work.unassign(rep);
    delete rep.actor.lostAt;
    work.advance(90 * DAY);
    book(rep);
    expect(counts()).toEqual([1, 1, 1]);
  });
});

test("a follow-up and an address from a lost territory are kept, and bring back no contact", () => {
  work.unassign(rep);
  book(admin);
  rep.save("setAddress", { pinId, address: "1 Sample St" });
  rep.save("addFollowUp", { pinId, followUpId: "late", ...scheduled() });
  expect(work.row("followUps", "late")).toMatchObject({
    door: { address: "1 Sample St" },
    contact: null,
  });
});

test.each([
  ["the territory", () => work.unassign(rep)],
  ["the pin", () => admin.save("movePin", { pinId, lat: 36, lng: -97 })],
])(
  "31 days after losing %s, a rep adds a visit and nothing else",
  (_, lose) => {
    lose();
    send(admin);
    work.advance(31 * DAY);
    // A new territory renews no old one.
    const { actor } = rep;
    const scopes = [...actor.scopes, "t:another"];
    Object.assign(actor, holding(actor, scopes, new Date(work.now())));

    const first = book(rep);
    rep.save("undoOutcome", first.ids);
    expect([first.notices, book(rep).notices]).toEqual(
      Array(2).fill(["visit_only"]),
    );
    expect(work.rows("visits")).toMatchObject([{ contact: SAM }]);
    expect(counts()).toEqual([1, 0, 0]);
    expect(work.row("pins", pinId)).toMatchObject({
      status: "new",
      knocks: [{ repId: rep.id }],
    });
    expect(work.row("routes", routeId).doneStops).toEqual([]);
    expect(rep.save("markDoNotKnock", { pinId, door: ROOF }).refusal).toBe(
      "not_found",
    );
  },
);

describe("a year after losing the territory, a rep's appointment is kept whole, and reads and overrules nothing", () => {
  const house = { ...ROOF, address: "1 Sample St" };

  test.each([
    [
      "at a stop of their finished route",
      () => {
        send(rep);
        rep.save("skipStops", { routeId, pinIds: [pinId, otherId] });
        return { pinId };
      },
    ],
    [
      "at an address-book house, as any member's is",
      () => ({ pinId: housePinId(house), door: house }),
    ],
  ])("%s", (_, findDoor) => {
    const at = findDoor();
    const knock = (member, form) =>
      member.save("logOutcome", { ...at, ...form, visitId: newId() });
    knock(admin, { outcome: "interested", contact: SAM });
    work.unassign(rep);
    work.advance(365 * DAY);

    const form = { outcome: "appointment", followUpAt: LATER };
    expect(knock(rep, form).notices).toEqual(["late_work"]);
    expect(work.rows("deals")).toMatchObject([{ contactName: "" }]);
    expect(work.rows("followUps")).toMatchObject([{ contact: null }]);
    const pin = work.row("pins", at.pinId);
    expect(pin).toMatchObject({ status: "interested", contact: SAM });
    expect(maySee(rep.actor, pins.scopes(pin))).toBe(false);
  });
});

describe("a rep's history", () => {
  test("is past undoing or deleting 3 days after it arrived, whatever the phone's clock says", () => {
    const madeAt = work.now();
    const { ids } = book(rep, { pinId: newId() });
    const pin = { pinId: ids.pinId };
    work.advance(3 * DAY);
    expect(rep.save("undoOutcome", ids, { madeAt })).toEqual({
      edits: [],
      notices: ["visit_on_record"],
    });
    expect(rep.save("deletePin", pin, { madeAt }).refusal).toBe(
      "pin_on_record",
    );
    expect(counts()).toEqual([1, 1, 1]);
    admin.save("deletePin", pin);
    expect(counts()).toEqual([0, 0, 0]);
  });

  test("F22: leaves out a visit that was undone during weeks with no signal", () => {
    const queued = { madeAt: work.now() };
    const ids = { pinId, visitId: newId() };
    work.advance(20 * DAY);
    rep.save("logOutcome", { ...ids, outcome: "appointment" }, queued);
    expect(counts()).toEqual([1, 0, 1]);
    rep.save("undoOutcome", ids, queued);
    expect(counts()).toEqual([0, 0, 0]);
  });
});
