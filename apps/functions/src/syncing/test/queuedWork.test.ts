import { millisecondsInDay } from "date-fns/constants";
import { FieldValue, WriteBatch } from "firebase-admin/firestore";
import { randomUUID as newId } from "node:crypto";
import { DOOR, openOffice } from "../../../test/TestOffice";
import { box, startTestServer } from "../../../test/TestServer";
import { tableRef } from "../../core";

const QUIET = { status: "applied", notices: [] };
let backend, office, owner, rep, territory, pinId, otherId;
beforeAll(async () => (backend = await startTestServer()));
beforeEach(async () => {
  backend.setClock(Date.now());
  office = await openOffice(backend);
  [owner, rep] = [office.owner, await office.addMember()];
  territory = await office.addTerritory(box(35, -98, 36, -97), [rep.id]);
  [pinId, otherId] = [newId(), newId()];
  await push(owner, drop(pinId), drop(otherId));
});
afterAll(() => backend.stop());

const push = (phone, ...changes) =>
  phone.push(changes.map((given) => phone.change(...given)));
const drop = (id) => ["dropPin", { pinId: id, ...DOOR }];
const knock = (outcome, baseVersion = 0) => [
  "logOutcome",
  { pinId, visitId: newId(), door: DOOR, outcome },
  { baseVersion },
];
const routeFor = ({ id: assigneeId }) => [
  "createRoute",
  {
    routeId: "route",
    name: "Sample route",
    assigneeId,
    start: { lat: DOOR.lat, lng: DOOR.lng },
    stops: [pinId, otherId].map((id) => ({ id, ...DOOR })),
  },
];

test("a change to a row that one commit both made and removed is not taken for a forgery", async () => {
  pinId = newId();
  const booking = knock("appointment");
  const [, { visitId }] = booking;
  await push(rep, booking, ["undoOutcome", { pinId, visitId }]);

  expect(
    await push(
      rep,
      ["moveDeal", { pinId, dealId: visitId, stage: "won" }],
      ["movePin", { pinId, lat: 35.5, lng: -97.5 }],
    ),
  ).toMatchObject([QUIET, QUIET]);
  expect(await office.row("pins", pinId)).toBeUndefined();
});

test("a restore fails nothing that was queued for the rows and versions that it took away", async () => {
  const outsider = await office.addMember();
  const backup = await office.backUp();
  const visit = await office.knock(rep);
  const photo = await office.addPhoto(rep, otherId);
  await push(
    owner,
    routeFor(outsider),
    knock("no_answer"),
    knock("interested"),
  );
  await owner.save("deletePin", { pinId });
  await office.restore(backup);

  const label = { pinId: otherId, photoId: photo.id, tag: "roof", caption: "" };
  expect(
    await push(
      rep,
      ["undoOutcome", visit],
      ["labelPhoto", label],
      knock("appointment", 2),
    ),
  ).toMatchObject([QUIET, QUIET, QUIET]);
  expect(
    await outsider.save("skipStops", { routeId: "route", pinIds: [pinId] }),
  ).toMatchObject(QUIET);
  await office.knock(outsider, { pinId: otherId, outcome: "appointment" });
  expect(await office.rows("deals")).toHaveLength(2);

  const asked = { pinId: otherId, photoIds: [photo.id] };
  expect((await rep.call("signPhotos", asked)).urls).toEqual({});
  expect(await rep.save(...knock("no_answer", 3))).toMatchObject({
    reason: "version_unknown",
  });
});

test("a knock outlives its pin, though the deletion is in the same batch", async () => {
  await push(owner, knock("no_answer"));
  expect(
    await push(owner, ["deletePin", { pinId }], knock("interested", 1)),
  ).toMatchObject([QUIET, QUIET]);
  expect(await office.row("pins", pinId)).toMatchObject({
    ...DOOR,
    status: "interested",
    version: 2,
  });
});

test("a version from before a pin was made anew is taken, and wins no conflict", async () => {
  await push(owner, knock("no_answer"), knock("interested"));
  await push(owner, ["deletePin", { pinId }], knock("not_interested"));
  expect(await rep.save(...knock("no_answer", 2))).toMatchObject({
    notices: ["status_conflict"],
  });
  expect(await office.rows("visits")).toHaveLength(2);
});

test("a tombstone that names no version vouches for any", async () => {
  await owner.save("deletePin", { pinId });
  const [tombstone] = await tableRef(
    backend.db,
    office.id,
    "tombstones",
  ).listDocuments();
  await tombstone.update({ version: FieldValue.delete() });
  expect(await rep.save(...knock("no_answer", 7))).toMatchObject(QUIET);
});

test("the 30 days for late work run from when the territory was taken", async () => {
  await owner.call("saveTerritories", {
    territories: [{ id: territory.id, name: territory.name, repIds: [] }],
  });
  backend.advance(29 * millisecondsInDay);
  expect(await rep.save(...knock("no_answer"))).toMatchObject(QUIET);
  backend.advance(2 * millisecondsInDay);
  expect(await rep.save(...knock("no_answer"))).toMatchObject({
    notices: ["visit_only"],
  });
  expect(await office.rows("visits")).toHaveLength(2);
});

test("an admin's queued knock is recorded after they are made a rep", async () => {
  const admin = await office.addMember("admin");
  await owner.call("changeRole", { userId: admin.id, role: "rep" });
  expect(await admin.save(...knock("appointment"))).toMatchObject(QUIET);
  expect((await office.row("memberships", admin.id)).scopes).toEqual([
    `u:${admin.id}`,
  ]);
});

test("a rep hears of a route that landed before the rest of its push failed", async () => {
  const { commit } = WriteBatch.prototype;
  const failing = jest
    .spyOn(WriteBatch.prototype, "commit")
    .mockImplementationOnce(commit)
    .mockRejectedValueOnce(new Error("The database is down"));
  const drops = Array.from({ length: 25 }, () => drop(newId()));
  await expect(push(owner, routeFor(rep), ...drops)).rejects.toThrow("down");
  failing.mockRestore();
  expect(backend.pushes.at(-1)).toMatchObject({ userId: rep.id });
});
