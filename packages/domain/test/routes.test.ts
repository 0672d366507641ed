import { MILES_PER_DEGREE } from "@hailstep/geo";
import { range } from "es-toolkit";
import { randomUUID as newId } from "node:crypto";
import { announcementsOf, stopsAhead } from "../src";
import { ROOF, testWorkspace } from "./TestWorkspace";

const start = { lat: ROOF.lat, lng: ROOF.lng };
const routeId = "route";

let work, admin, rep, colleague, pinIds;
beforeEach(() => {
  work = testWorkspace();
  admin = work.addMember("admin");
  rep = work.addMember();
  colleague = work.addMember();
  work.addTerritory([rep, colleague]);
  pinIds = range(1, 11).map((n) =>
    admin.dropPin({ lat: ROOF.lat + n / 1e3, address: `${100 + n} Sample St` }),
  );
});

const route = () => work.row("routes", routeId);
const next = () => stopsAhead(route())[0]?.address;
const knock = (pinId) =>
  rep.save("logOutcome", { pinId, visitId: newId(), outcome: "no_answer" });

function create(member, { ids = pinIds, ...fields } = {}, more = {}) {
  const stops = ids.map((id) => ({ id, ...ROOF }));
  const given = { routeId, name: "Sample", assigneeId: rep.id, start, stops };
  return member.save("createRoute", { ...given, ...fields }, more);
}

describe("making a route", () => {
  test("Acceptance 6: ten pins give ten ordered stops and a mileage", () => {
    expect(create(rep).notices).toEqual([]);
    expect(route()).toMatchObject({ stops: pinIds, status: "active" });
    expect(route().totalMiles).toBeCloseTo(MILES_PER_DEGREE / 100, 6);
  });

  test.each([
    [1, "malformed"],
    [2, undefined],
    [60, undefined],
    [61, "malformed"],
  ])("a route takes 2 to 60 stops: %i", (count, refusal) => {
    const ids = range(count).map(() => rep.dropPin());
    expect(create(rep, { ids }).refusal).toBe(refusal);
  });

  test("a pin cannot be a stop twice, nor a route be made twice", () => {
    expect(create(rep, { ids: [...pinIds, pinIds[0]] }).refusal).toBe(
      "malformed",
    );
    create(rep);
    expect(create(rep).refusal).toBe("id_taken");
  });

  test("only an admin makes one for another, who must be on the team", () => {
    work.put("teammates", { id: "left", active: false });
    expect(create(colleague).refusal).toBe("admins_only");
    for (const assigneeId of ["left", "stranger"]) {
      expect(create(admin, { assigneeId }).refusal).toBe("assignee_unknown");
    }
    create(admin);
    expect(route()).toMatchObject({
      assigneeId: rep.id,
      requestedBy: admin.id,
    });
  });

  test("a pin that was marked or deleted meanwhile is left out", () => {
    const [marked, deleted, ...others] = pinIds;
    admin.save("markDoNotKnock", { pinId: marked });
    admin.save("deletePin", { pinId: deleted });
    expect(create(rep).notices).toEqual(["stops_left_out"]);
    expect(route().stops).toEqual(others);
    expect(Object.keys(route().doors)).toEqual(others);
  });

  test("with every pin left out nobody is sent, and what is queued behind it lands", () => {
    pinIds.forEach((pinId) => admin.save("deletePin", { pinId }));
    expect(create(admin).edits.flatMap(announcementsOf)).toEqual([]);
    expect(admin.save("skipStops", { routeId, pinIds }).notices).toEqual([]);
    expect(route()).toMatchObject({ stops: [], status: "complete" });
  });

  test("a route in a lost territory shows only what its maker gave", () => {
    work.unassign(rep);
    create(rep);
    expect(Object.values(route().doors)).toEqual(Array(10).fill(ROOF));
  });

  test("doors knocked while it waited to be sent are done, and earlier ones not", () => {
    knock(pinIds[0]);
    const madeAt = work.now();
    knock(pinIds[1]);
    create(admin, {}, { madeAt });
    expect(route().doneStops).toEqual([pinIds[1]]);
  });

  test("a door knocked while it was a draft is done once it starts", () => {
    create(rep, { isDraft: true });
    knock(pinIds[1]);
    rep.save("startRoute", { routeId });
    expect(route()).toMatchObject({ status: "active", doneStops: [pinIds[1]] });
  });

  test("the assignee hears of a draft only once it is started", () => {
    const told = ({ edits }) => edits.flatMap(announcementsOf);
    expect(told(create(admin, { isDraft: true }))).toEqual([]);
    expect(told(admin.save("startRoute", { routeId }))).toMatchObject([
      { userId: rep.id, content: { kind: "route_assigned", stops: 10 } },
    ]);
  });
});

describe("running a route", () => {
  beforeEach(() => create(rep));

  test("F23: after stop 3, stop 4 is next", () => {
    knock(pinIds[2]);
    expect(next()).toBe("104 Sample St");
  });

  test("F24: the odd side first reads 5 of 10, and leaves the even side", () => {
    pinIds.filter((_, index) => index % 2 === 0).forEach(knock);
    expect(route().doneStops).toHaveLength(5);
    expect(stopsAhead(route()).map(({ address }) => parseInt(address))).toEqual(
      [110, 102, 104, 106, 108],
    );
  });

  test("a skipped stop is passed over, and can be reopened or knocked", () => {
    rep.save("skipStops", { routeId, pinIds: pinIds.slice(0, 2) });
    expect(next()).toBe("103 Sample St");
    rep.save("reopenStops", { routeId, pinIds: [pinIds[1]] });
    expect(next()).toBe("102 Sample St");
    knock(pinIds[0]);
    expect(route()).toMatchObject({ doneStops: [pinIds[0]], skippedStops: [] });
  });

  test("it is complete once each stop is done or skipped", () => {
    const [last, ...others] = pinIds;
    others.forEach(knock);
    expect(route().status).toBe("active");
    rep.save("skipStops", { routeId, pinIds: [last] });
    expect([route().status, next()]).toEqual(["complete", undefined]);
  });

  test("a new order changes the miles, and adds and drops no stop", () => {
    const before = route().totalMiles;
    const named = [admin.dropPin(), pinIds[9], pinIds[9]];
    rep.save("reorderRoute", { routeId, pinIds: named });
    expect(route().stops).toEqual([pinIds[9], ...pinIds.slice(0, 9)]);
    expect(route().totalMiles).toBeCloseTo(before * 2.7, 6);
  });

  test("only an admin reassigns it, and its progress goes along", () => {
    const handOver = { routeId, assigneeId: colleague.id };
    knock(pinIds[0]);
    expect(rep.save("reassignRoute", handOver).refusal).toBe("admins_only");
    admin.save("reassignRoute", handOver);
    expect(route()).toMatchObject({
      assigneeId: colleague.id,
      requestedBy: admin.id,
      doneStops: [pinIds[0]],
    });
  });

  test("no other rep alters it in any way", () => {
    const tries = [
      ["startRoute", {}],
      ["deleteRoute", {}],
      ["skipStops", { pinIds }],
      ["reopenStops", { pinIds }],
      ["reorderRoute", { pinIds }],
      ["reassignRoute", { assigneeId: colleague.id }],
    ].map(([name, more]) => colleague.save(name, { routeId, ...more }));
    expect(tries).toEqual(Array(6).fill({ refusal: "not_found" }));
  });

  test("deleting it keeps its visits, and fails no queued skip", () => {
    knock(pinIds[0]);
    admin.save("deleteRoute", { routeId });
    expect(route()).toBeUndefined();
    expect(work.rows("visits")).toHaveLength(1);
    expect(rep.save("skipStops", { routeId, pinIds }).edits).toEqual([]);
  });
});
