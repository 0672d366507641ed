import { randomUUID as newId } from "node:crypto";
import { totalsOf } from "../src";
import { doorFacts } from "../src/reports/Facts";
import { ROOF, testWorkspace } from "./TestWorkspace";

const LATER = "2026-05-09T15:00:00.000Z";
const ZONE = "America/Chicago";
const SAM = { name: "Sam Sample", phone: "405 555 0100" };

let work, admin, rep, colleague, pinId;
beforeEach(() => {
  work = testWorkspace();
  admin = work.addMember("admin");
  rep = work.addMember();
  colleague = work.addMember();
  work.addTerritory([rep, colleague]);
  pinId = admin.dropPin({ address: "1 Sample St" });
});

const pin = () => work.row("pins", pinId);

function log(member, outcome, fields = {}, more = {}) {
  const visit = { pinId: fields.pinId ?? pinId, visitId: newId() };
  const result = member.save(
    "logOutcome",
    { ...visit, outcome, ...fields },
    more,
  );
  return {
    ...visit,
    ...result,
    undo: (by = member) => by.save("undoOutcome", visit),
  };
}

function giveRoute(member, more = {}) {
  const routeId = newId();
  admin.save("createRoute", {
    routeId,
    name: "Sample route",
    assigneeId: member.id,
    start: { lat: ROOF.lat, lng: ROOF.lng },
    stops: [pinId, admin.dropPin()].map((id) => ({ id, ...ROOF })),
    ...more,
  });
  return () => work.row("routes", routeId);
}

describe("logging an outcome", () => {
  test.each([
    ["no_answer", "no_answer"],
    ["not_interested", "not_interested"],
    ["interested", "interested"],
    ["appointment", "appointment"],
    ["come_back", "interested"],
  ])("%s sets the status %s", (outcome, status) => {
    log(rep, outcome, { followUpAt: LATER, note: "Blue door" });
    expect(pin()).toMatchObject({ status, version: 1, openFollowUps: 1 });
    expect(work.rows("visits")).toMatchObject([
      { outcome, repId: rep.id, note: "Blue door", at: work.now() },
    ]);
    expect(work.rows("deals")).toHaveLength(Number(outcome === "appointment"));
  });

  test.each([
    ["Acceptance 11: Come back with no date", "come_back", {}],
    ["a note of 1,001 characters", "no_answer", { note: "x".repeat(1001) }],
    ["half a phone number", "interested", { contact: { ...SAM, phone: "40" } }],
    ["a status for an outcome", "customer", {}],
  ])("%s is refused", (_, outcome, fields) => {
    expect(log(rep, outcome, fields).refusal).toBe("malformed");
  });

  test("a note of 1,000 characters is kept whole", () => {
    log(rep, "no_answer", { note: "ñ".repeat(1000) });
    expect(work.rows("visits")[0].note).toHaveLength(1000);
  });

  test("F7: one form saved three times makes one Visit, Deal and FollowUp", () => {
    const form = { visitId: newId(), followUpAt: LATER };
    const tries = [1, 2, 3].map(() => log(rep, "appointment", form).refusal);
    expect(tries).toEqual([undefined, "id_taken", "id_taken"]);
    for (const table of ["visits", "deals", "followUps"]) {
      expect(work.rows(table)).toHaveLength(1);
    }
  });

  test("F25: a knock at 21:30 in Chicago counts on that day, though sent later", () => {
    const madeAt = "2026-03-09T02:30:00.000Z";
    log(rep, "come_back", { followUpAt: LATER }, { madeAt });
    expect(doorFacts(pin(), ZONE)).toMatchObject([{ day: "2026-03-08" }]);
  });

  test("a knock keeps the time at which it was made, but none in the future", () => {
    const madeAt = "2026-05-03T02:30:00.000Z";
    log(rep, "no_answer", {}, { madeAt });
    log(rep, "no_answer", {}, { madeAt: LATER });
    expect(pin().knocks.map(({ at }) => at)).toEqual([madeAt, work.now()]);
  });

  test("a name given later keeps the phone given before", () => {
    log(rep, "interested", { contact: { ...SAM, name: "" } });
    log(rep, "come_back", {
      contact: { ...SAM, phone: "" },
      followUpAt: LATER,
    });
    expect(work.rows("followUps")).toMatchObject([{ contact: SAM }]);
  });

  test("a lost conflict keeps the visit, its follow-up and its appointment", () => {
    log(colleague, "not_interested");
    const late = log(
      rep,
      "appointment",
      { followUpAt: LATER },
      { baseVersion: 0 },
    );
    expect(late.notices).toEqual(["status_conflict"]);
    expect(pin()).toMatchObject({ status: "not_interested", openFollowUps: 1 });
    expect(work.rows("deals")).toHaveLength(1);
  });

  test("an opened door meets the rep's own follow-up, and nobody else's", () => {
    const statuses = () => work.rows("followUps").map(({ status }) => status);
    log(rep, "come_back", { followUpAt: LATER });
    log(colleague, "come_back", { followUpAt: LATER });
    log(rep, "no_answer");
    expect(statuses()).toEqual(["open", "open"]);
    log(rep, "interested");
    expect(statuses()).toEqual(["done", "open"]);
  });

  test("a knock sent late leaves a follow-up that was set after it", () => {
    const madeAt = work.now();
    const followUp = { dueAt: LATER, note: "", assigneeId: rep.id };
    admin.save("addFollowUp", { followUpId: newId(), pinId, ...followUp });
    log(rep, "interested", {}, { madeAt });
    expect(work.rows("followUps")).toMatchObject([{ status: "open" }]);
  });

  test("anyone's knock ticks the stop on active routes, and not on drafts", () => {
    const [active, draft] = [giveRoute(rep), giveRoute(rep, { isDraft: true })];
    log(colleague, "no_answer");
    expect([active().doneStops, draft().doneStops]).toEqual([[pinId], []]);
  });

  test("F18: a rep logs a stop of their route though its pin is hidden from them", () => {
    const outsider = work.addMember();
    const form = { door: ROOF, followUpAt: LATER };
    log(rep, "no_answer", { contact: SAM });
    giveRoute(colleague);
    expect(log(outsider, "no_answer", form).refusal).toBe("not_found");

    const route = giveRoute(outsider);
    log(outsider, "no_answer", form);
    expect(route().doneStops).toEqual([pinId]);
    expect(work.rows("followUps")).toMatchObject([
      { door: ROOF, contact: null },
    ]);
  });

  test("late work in a lost territory adds a visit and alters no status", () => {
    log(colleague, "interested");
    work.unassign(rep);
    const late = log(rep, "not_interested", { contact: SAM });
    expect(late.notices).toEqual(["late_work"]);
    expect(pin()).toMatchObject({ status: "interested", contact: null });
    expect(work.rows("visits")).toHaveLength(2);
  });
});

describe("undoing an outcome", () => {
  test("F22: the status returns, the Deal goes and the stop reopens", () => {
    const first = log(rep, "come_back", { followUpAt: LATER });
    const route = giveRoute(rep);
    log(rep, "appointment", { contact: SAM, appointmentAt: LATER }).undo();

    expect(pin()).toMatchObject({
      status: "interested",
      contact: null,
      openFollowUps: 1,
      knocks: [{ visitId: first.visitId }],
    });
    expect(work.rows("deals")).toEqual([]);
    expect(work.rows("visits")).toMatchObject([{ id: first.visitId }]);
    expect(route()).toMatchObject({ doneStops: [], status: "active" });
  });

  test("F22: reports count nothing of an undone visit", () => {
    const { edits, undo } = log(rep, "appointment");
    expect(totalsOf(edits, ZONE)).not.toEqual([]);
    expect(totalsOf([...edits, ...undo().edits], ZONE)).toEqual([]);
  });

  test("two visits undone in turn leave nothing of either", () => {
    const first = log(rep, "come_back", { followUpAt: LATER });
    log(rep, "interested").undo();
    first.undo();
    expect(pin()).toMatchObject({ status: "new", knocks: [] });
    expect(work.rows("followUps")).toEqual([]);
  });

  test("two appointments undone in turn leave no deal", () => {
    const first = log(rep, "appointment");
    log(rep, "appointment", { appointmentAt: LATER }).undo();
    first.undo();
    expect(work.rows("deals")).toEqual([]);
  });

  test("a colleague's later outcome stands, and so does the ticked stop", () => {
    const route = giveRoute(rep);
    const wrong = log(rep, "no_answer");
    log(colleague, "interested");
    wrong.undo();
    expect(pin().status).toBe("interested");
    expect(route().doneStops).toEqual([pinId]);
  });

  test("a follow-up that was rescheduled since stays", () => {
    const { visitId: followUpId, undo } = log(rep, "come_back", {
      followUpAt: LATER,
    });
    const moved = { dueAt: work.now(), note: "", assigneeId: rep.id };
    admin.save("rescheduleFollowUp", { followUpId, pinId, ...moved });
    undo();
    expect(work.rows("followUps")).toMatchObject([moved]);
  });

  test("the pin that a knock made goes too, unless it has been built on", () => {
    const knockHere = () =>
      log(rep, "appointment", { pinId: newId(), door: ROOF });
    const [bare, builtOn] = [knockHere(), knockHere()];
    log(colleague, "no_answer", { pinId: builtOn.pinId });
    [bare, builtOn].forEach(({ undo }) => undo());
    expect(work.rows("pins").map(({ id }) => id)).toEqual([
      pinId,
      builtOn.pinId,
    ]);
  });

  test("only its author undoes a visit, and a second time does nothing", () => {
    const { undo } = log(rep, "no_answer");
    expect(undo(colleague).refusal).toBe("not_yours");
    expect(undo(admin).refusal).toBe("not_yours");
    undo();
    expect(undo()).toEqual({ edits: [], notices: [] });
  });

  test("a phone that lacks the pin still takes the visit back", () => {
    const route = giveRoute(rep);
    const { undo } = log(rep, "no_answer");
    work.view.put("pins", pinId, null);
    undo();
    expect([work.rows("visits"), route().doneStops]).toEqual([[], []]);
  });
});
