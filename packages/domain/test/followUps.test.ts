import { TZDate } from "@date-fns/tz";
import { findKey } from "es-toolkit";
import { randomUUID as newId } from "node:crypto";
import { agendaOf, clashesWith, errandsOf, quickDates } from "../src";
import { testWorkspace } from "./TestWorkspace";

const DUE = "2026-05-09T15:00:00.000Z";
const inChicago = (time) => new TZDate(Date.parse(time), "America/Chicago");

let work, admin, rep, colleague;
beforeEach(() => {
  work = testWorkspace();
  admin = work.addMember("admin");
  rep = work.addMember();
  colleague = work.addMember();
  work.addTerritory([rep, colleague]);
});

const errands = () => errandsOf(work.rows("followUps"), work.rows("deals"));

function log(outcome, fields) {
  const visit = { pinId: rep.dropPin(), visitId: newId() };
  rep.save("logOutcome", { ...visit, outcome, ...fields });
  return { pinId: visit.pinId, followUpId: visit.visitId };
}

describe("a follow-up", () => {
  const form = (member) => ({
    dueAt: DUE,
    note: "Call",
    assigneeId: member.id,
  });

  test("leaves the agenda and its pin's badge when done, until reopened", () => {
    const ids = log("come_back", { followUpAt: DUE });
    const open = () => [
      errands().length,
      work.row("pins", ids.pinId).openFollowUps,
    ];
    rep.save("completeFollowUp", ids);
    rep.save("completeFollowUp", ids);
    expect(open()).toEqual([0, 0]);
    rep.save("reopenFollowUp", ids);
    expect(open()).toEqual([1, 1]);
  });

  test("is open at its new time though it was closed meanwhile", () => {
    const ids = log("come_back", { followUpAt: work.now() });
    admin.save("completeFollowUp", ids);
    rep.save("rescheduleFollowUp", { ...ids, ...form(rep) });
    expect(errands()).toMatchObject([{ at: DUE, note: "Call" }]);
  });

  test("is altered by no other rep, and handed over only by an admin", () => {
    const ids = log("come_back", { followUpAt: DUE });
    const handOver = { ...ids, ...form(colleague) };
    expect([
      colleague.save("completeFollowUp", ids).refusal,
      colleague.save("rescheduleFollowUp", handOver).refusal,
      rep.save("rescheduleFollowUp", handOver).refusal,
    ]).toEqual(["not_yours", "not_yours", "admins_only"]);
    admin.save("rescheduleFollowUp", handOver);
    expect(work.rows("followUps")).toMatchObject([
      { assigneeId: colleague.id, requestedBy: admin.id },
    ]);
  });

  test("that an admin asked for is rescheduled by its rep", () => {
    const ids = { pinId: rep.dropPin(), followUpId: newId() };
    admin.save("addFollowUp", { ...ids, ...form(rep), dueAt: work.now() });
    rep.save("rescheduleFollowUp", { ...ids, ...form(rep) });
    expect(work.rows("followUps")).toMatchObject([
      { dueAt: DUE, requestedBy: admin.id },
    ]);
  });

  test("is added with no knock, given a date and a pin in sight", () => {
    const add = (pinId, more) =>
      rep.save("addFollowUp", {
        followUpId: newId(),
        pinId,
        ...form(rep),
        ...more,
      });
    const pinId = admin.dropPin();
    expect(add(admin.dropPin({ lat: 40 })).refusal).toBe("not_found");
    expect(add(pinId, { dueAt: null }).refusal).toBe("malformed");
    add(pinId);
    expect(work.row("pins", pinId)).toMatchObject({
      status: "new",
      openFollowUps: 1,
    });
  });
});

describe("the agenda", () => {
  test.each([
    [
      "in summer",
      "06-09T21:30-05:00",
      "06-10T00:00-05:00",
      "06-11T00:00-05:00",
    ],
    [
      "as clocks go on",
      "03-07T21:30-06:00",
      "03-08T00:00-06:00",
      "03-09T00:00-05:00",
    ],
    [
      "as clocks go back",
      "10-31T21:30-05:00",
      "11-01T00:00-05:00",
      "11-02T00:00-06:00",
    ],
  ])("F25: tomorrow's follow-up moves at local midnight %s", (_, ...times) => {
    const [logged, starts, ends] = times.map((time) =>
      inChicago(`2026-${time}`),
    );
    const { at } = quickDates(logged).find(({ name }) => name === "tomorrow");
    log("come_back", { followUpAt: at });
    const groupAt = (ms) =>
      findKey(
        agendaOf(errands(), new TZDate(ms, "America/Chicago")),
        (group) => group.length > 0,
      );

    expect(inChicago(at).getHours()).toBe(17);
    expect(
      [+logged, starts - 1, +starts, ends - 1, +ends].map(groupAt),
    ).toEqual(["upcoming", "upcoming", "today", "today", "overdue"]);
  });

  test("has the appointments from today on among the follow-ups, by time", () => {
    log("come_back", { followUpAt: "2026-05-09T20:00:00.000Z" });
    for (const appointmentAt of [
      "2026-05-08T15:00:00.000Z",
      DUE,
      "2026-05-10T15:00:00.000Z",
      null,
    ]) {
      log("appointment", { appointmentAt });
    }
    expect(agendaOf(errands(), inChicago(DUE))).toMatchObject({
      overdue: [],
      today: [{ kind: "appointment" }, { kind: "followUp" }],
      upcoming: [{ kind: "appointment" }],
    });
  });

  test("finds a clash within an hour of an appointment at another door", () => {
    const { pinId } = log("appointment", { appointmentAt: DUE });
    log("come_back", { followUpAt: DUE });
    const clashes = (time, door = "another") =>
      clashesWith({ pinId: door, at: `2026-05-09T${time}Z` }, errands()).length;
    expect(["14:00", "14:30", "15:30", "16:00"].map((t) => clashes(t))).toEqual(
      [0, 1, 1, 0],
    );
    expect(clashes("15:00", pinId)).toBe(0);
  });

  test.each([
    ["05-04T09:00", ["evening 4 18", "tomorrow 5 17", "saturday 9 10"]],
    ["05-08T18:40", ["evening 8 20", "tomorrow 9 17", "saturday 9 10"]],
    ["05-09T19:30", ["tomorrow 10 17", "saturday 16 10"]],
  ])("offers quick dates that lie ahead at %s", (time, expected) => {
    const offered = quickDates(inChicago(`2026-${time}-05:00`)).map(
      ({ name, at }) =>
        `${name} ${inChicago(at).getDate()} ${inChicago(at).getHours()}`,
    );
    expect(offered).toEqual(expected);
  });
});
