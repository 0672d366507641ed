import { pathMiles } from "@hailstep/geo";
import { randomUUID as newId } from "node:crypto";
import { ROOF, testWorkspace } from "../../../test/TestWorkspace";

let work, admin, rep, colleague, territory;
beforeEach(() => {
  work = testWorkspace();
  admin = work.addMember("admin");
  rep = work.addMember();
  colleague = work.addMember();
  territory = work.addTerritory([rep, colleague]);
});

const followUpAt = "2026-06-01T15:00:00.000Z";
const knock = (who, pinId, outcome, more = {}) =>
  who.save("logOutcome", { pinId, visitId: newId(), outcome, ...more });

function addRoute(assignee) {
  const stops = [1, 2, 3].map((step) => {
    const door = { ...ROOF, lat: ROOF.lat + step / 1000 };
    return { id: rep.dropPin(door), ...door };
  });
  const routeId = newId();
  const start = { lat: ROOF.lat, lng: ROOF.lng };
  const assigneeId = assignee.id;
  admin.save("createRoute", { routeId, name: "Elm", assigneeId, start, stops });
  return { stops, start, route: () => work.row("routes", routeId) };
}

test("F15: a stray pin is undone", () => {
  rep.save("undoDrop", { pinId: rep.dropPin() });
  expect(work.rows("pins")).toEqual([]);
});

test("an undo that arrives after a teammate's knock keeps the pin and the visit", () => {
  const pinId = admin.dropPin();
  knock(colleague, pinId, "interested");
  expect(admin.save("undoDrop", { pinId }).notices).toEqual(["pin_kept"]);
  expect(work.rows("visits")).toHaveLength(1);
});

test("an undo that arrives after a teammate's evidence case keeps both", () => {
  const pinId = admin.dropPin();
  const chosen = { title: "Hail", signals: [], photoIds: [] };
  work
    .addMember("admin")
    .save("saveCase", { pinId, caseId: newId(), ...chosen });
  expect(admin.save("undoDrop", { pinId }).notices).toEqual(["pin_kept"]);
  expect(work.rows("evidenceCases")).toHaveLength(1);
});

test("F15: a moved pin takes its route's door, miles and follow-up along", () => {
  const { stops, start, route } = addRoute(colleague);
  const pinId = stops[2].id;
  knock(colleague, pinId, "come_back", { followUpAt });
  const roof = { lat: 35.48, lng: -97.52 };
  rep.save("movePin", { pinId, ...roof });

  expect(work.row("pins", pinId)).toMatchObject({ ...roof, version: 1 });
  expect(work.rows("followUps")).toMatchObject([{ door: roof }]);
  expect(route().totalMiles).toBe(pathMiles(start, [stops[0], stops[1], roof]));
});

test("a pin loses its accuracy once moved, and the territory that it left", () => {
  const pinId = rep.dropPin({ accuracy: 12 });
  expect(work.row("pins", pinId).territoryId).toBe(territory.id);
  rep.save("movePin", { pinId, lat: 36, lng: -97 });
  expect(work.row("pins", pinId)).toMatchObject({
    accuracy: null,
    territoryId: null,
  });
});

test.each([
  ["movePin", { lat: 35.48, lng: -97.52 }],
  ["deletePin", {}],
])("%s is for the pin's creator or an admin", (name, more) => {
  const change = { pinId: rep.dropPin(), ...more };
  expect(colleague.save(name, change)).toEqual({ refusal: "not_yours" });
  expect(admin.save(name, change).edits).toHaveLength(1);
});

test("F16: two pins 4 m apart with one address keep their own places and visits", () => {
  const other = { lat: ROOF.lat + 0.000036 };
  const [left, right] = [rep.dropPin(), rep.dropPin(other)];
  for (const pinId of [left, right]) {
    rep.save("fillAddress", { pinId, address: "12 Elm St" });
  }
  knock(rep, right, "interested");
  expect(work.rows("pins")).toMatchObject([
    { id: left, lat: ROOF.lat, address: "12 Elm St", status: "new" },
    { id: right, ...other, address: "12 Elm St", status: "interested" },
  ]);
});

test("F21: a deleted pin leaves its route, and nothing points at it", () => {
  const { stops, start, route } = addRoute(rep);
  const pinId = stops[2].id;
  knock(rep, pinId, "come_back", { followUpAt });
  rep.save("deletePin", { pinId });

  expect(route()).toMatchObject({
    stops: [stops[0].id, stops[1].id],
    doneStops: [],
    totalMiles: pathMiles(start, stops.slice(0, 2)),
  });
  const left = work.view.edits().map(({ after }) => after);
  expect(JSON.stringify(left)).not.toContain(pinId);
  expect(rep.save("deletePin", { pinId }).edits).toEqual([]);
});

test("a rep cannot delete their pin once it holds a teammate's visit", () => {
  const pinId = rep.dropPin();
  knock(colleague, pinId, "no_answer");
  expect(rep.save("deletePin", { pinId })).toEqual({ refusal: "not_yours" });
});

describe("an address", () => {
  const addressOf = (pinId) => work.row("pins", pinId).address;

  test("is given by anyone, and corrected only by the creator or an admin", () => {
    const pinId = rep.dropPin();
    colleague.save("setAddress", { pinId, address: " 12 Elm St " });
    const second = colleague.save("setAddress", {
      pinId,
      address: "14 Elm St",
    });
    expect(second.notices).toEqual(["address_kept"]);
    expect(addressOf(pinId)).toBe("12 Elm St");
    rep.save("setAddress", { pinId, address: "16 Elm St" });
    expect(work.row("pins", pinId)).toMatchObject({
      address: "16 Elm St",
      version: 0,
    });
  });

  test.each([
    ["12 Oak St", "12 Oak St"],
    ["14", "14"],
    ["1", "1"],
    ["12", "12 Elm St"],
    [null, "12 Elm St"],
  ])("typed as %s is %s once 12 Elm St is looked up", (address, kept) => {
    const pinId = rep.dropPin({ address });
    rep.save("fillAddress", { pinId, address: "12 Elm St" });
    expect(addressOf(pinId)).toBe(kept);
  });
});

describe("do not knock", () => {
  test("is set by any member, and takes the pin off a teammate's route", () => {
    const { stops, route } = addRoute(rep);
    const { id: pinId, ...door } = stops[0];
    colleague.save("markDoNotKnock", { pinId, door });
    expect(work.row("pins", pinId).doNotKnock).toBe(true);
    expect(route().stops).toEqual([stops[1].id, stops[2].id]);
  });

  test("outlasts a conflict, a second mark, a later knock, an undo and a delete", () => {
    const pinId = rep.dropPin();
    knock(colleague, pinId, "interested");
    rep.save("markDoNotKnock", { pinId, door: ROOF }, { baseVersion: 0 });
    expect(
      colleague.save("markDoNotKnock", { pinId, door: ROOF }).edits,
    ).toEqual([]);
    knock(colleague, pinId, "no_answer");
    rep.save("undoDrop", { pinId });
    expect(admin.save("deletePin", { pinId })).toEqual({
      refusal: "pin_marked",
    });
    expect(work.row("pins", pinId).doNotKnock).toBe(true);
  });

  test("makes the pin at a door that has none, and only an admin clears it", () => {
    const pinId = newId();
    rep.save("markDoNotKnock", { pinId, door: ROOF });
    expect(rep.save("clearDoNotKnock", { pinId })).toEqual({
      refusal: "admins_only",
    });
    expect(work.row("pins", pinId).doNotKnock).toBe(true);
    admin.save("clearDoNotKnock", { pinId });
    expect(work.row("pins", pinId).doNotKnock).toBe(false);
  });
});
