import { randomUUID as newId } from "node:crypto";
import { box, refusal, startTestServer } from "../../../test/TestServer";
import { tableRef, workspaceRef } from "../../core";
import { reviveJobs } from "../../jobs/reviveJobs";

const DOOR = { lat: 35.45, lng: -97.55, address: "1 Sample St" };
let backend, company, owner, rep;
beforeAll(async () => (backend = await startTestServer()));
beforeEach(async () => {
  company = await backend.addCompany();
  owner = company.owner;
  rep = await company.addMember();
});
afterAll(() => backend.stop());

const book = () =>
  rep.save("logOutcome", {
    pinId: newId(),
    visitId: newId(),
    door: DOOR,
    outcome: "appointment",
    followUpAt: "2030-01-01T15:00:00.000Z",
  });

test("a removed rep is cut off at once, the heir gets their work, and their visits keep their name", async () => {
  const heir = await company.addMember();
  const { id } = await company.addTerritory(box(35, -98, 36, -97), [rep.id]);
  await Promise.all([book(), rep.save("dropPin", { ...DOOR, pinId: newId() })]);
  await rep.save("createRoute", {
    routeId: newId(),
    name: "Sample route",
    assigneeId: rep.id,
    start: { lat: DOOR.lat, lng: DOOR.lng },
    stops: (await company.rows("pins")).map((pin) => ({ ...DOOR, id: pin.id })),
  });
  await owner.call("removeMember", {
    userId: rep.id,
    heirId: heir.id,
    withTerritories: true,
  });
  await expect(book()).rejects.toMatchObject(refusal("not_member"));

  await backend.runJobs();
  const handed = [{ assigneeId: heir.id, requestedBy: owner.id }];
  expect(await company.rows("routes")).toMatchObject(handed);
  expect(await company.rows("deals")).toMatchObject(handed);
  expect(await company.rows("followUps")).toMatchObject(handed);
  expect(await company.rows("territories")).toMatchObject([
    { repIds: [heir.id] },
  ]);
  expect((await company.row("memberships", heir.id)).scopes).toContain(
    `t:${id}`,
  );
  expect(await company.rows("visits")).toMatchObject([{ repId: rep.id }]);
  expect(await company.row("teammates", rep.id)).toMatchObject({
    displayName: "Sample rep",
    active: false,
  });
});

test("during a restore a removal cuts off at once, and the hand-over waits", async () => {
  await book();
  const home = workspaceRef(backend.db, company.id);
  await home.update({ pausedBy: "restore" });
  await expect(
    owner.call("changeRole", { userId: rep.id, role: "admin" }),
  ).rejects.toMatchObject(refusal("paused"));
  await owner.call("removeMember", { userId: rep.id, heirId: owner.id });
  await backend.runJobs();
  expect((await company.row("memberships", rep.id)).active).toBe(false);
  expect(await company.rows("deals")).toMatchObject([{ assigneeId: rep.id }]);

  await home.update({ pausedBy: null });
  backend.advance(61_000);
  await reviveJobs.run(backend.server);
  await backend.runJobs();
  expect(await company.rows("deals")).toMatchObject([{ assigneeId: owner.id }]);
});

test("a rep can be made an admin, who can neither demote nor remove the owner", async () => {
  await owner.call("changeRole", { userId: rep.id, role: "admin" });
  expect((await company.row("teammates", rep.id)).role).toBe("admin");
  for (const caller of [rep, owner]) {
    await expect(
      caller.call("changeRole", { userId: owner.id, role: "rep" }),
    ).rejects.toMatchObject(refusal("owner_stays"));
    await expect(
      caller.call("removeMember", { userId: owner.id, heirId: rep.id }),
    ).rejects.toMatchObject(refusal("owner_stays"));
  }
});

test("the heir must be someone who stays", async () => {
  for (const heirId of [rep.id, newId()]) {
    await expect(
      owner.call("removeMember", { userId: rep.id, heirId }),
    ).rejects.toMatchObject(refusal("assignee_unknown"));
  }
});

test.each([
  ["a new workspace", false],
  ["a format-1 workspace, which has no roster,", true],
])("%s lists its active members' addresses", async (_, isOld) => {
  if (isOld)
    await backend.db.recursiveDelete(
      tableRef(backend.db, company.id, "roster"),
    );
  const newcomer = await company.addMember();
  const listed = async () => (await owner.call("listTeam")).emails;
  const of = (...people) =>
    Object.fromEntries(people.map(({ id, email }) => [id, email]));

  expect(await listed()).toEqual(of(owner, rep, newcomer));
  await owner.call("removeMember", { userId: rep.id, heirId: owner.id });
  expect(await listed()).toEqual(of(owner, newcomer));
});
