import { companyCalls, reportCalls } from "@hailstep/domain";
import { pick } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { ALWAYS, openOffice } from "../../../test/TestOffice";
import { box, refusal, startTestServer } from "../../../test/TestServer";
import { membershipRef } from "../../core";
import { purgeWorkspaces } from "../purgeWorkspaces";

let server, office, owner, admin;
const DAY = 86_400_000;
const TYPED = { typedName: "sample roofing " };

beforeEach(async () => {
  server = await startTestServer();
  office = await openOffice(server);
  [owner, admin] = [office.owner, await office.addMember("admin")];
});
afterEach(() => server.stop());

async function expectOneOwner() {
  const { ownerId } = await office.workspace();
  for (const table of ["memberships", "teammates"]) {
    const owners = (await office.rows(table)).filter((m) => m.role === "owner");
    expect(owners).toMatchObject([{ id: ownerId, active: true }]);
  }
  return ownerId;
}

/** Each document of the whole database, as its path and its content. */
async function everyDocument(parent = server.db) {
  const lists = (await parent.listCollections()).map((c) => c.listDocuments());
  const found = (await Promise.all(lists))
    .flat()
    .map(async (ref) => [
      ref.path + JSON.stringify((await ref.get()).data()),
      ...(await everyDocument(ref)),
    ]);
  return (await Promise.all(found)).flat();
}

async function purgeAfter(days) {
  server.advance(days * DAY);
  await purgeWorkspaces.run(server.server);
  await server.runJobs();
}

test("Acceptance 10: a transfer swaps the roles, and the old owner can no longer delete", async () => {
  await owner.call("transferOwnership", { userId: admin.id });

  expect(await expectOneOwner()).toBe(admin.id);
  expect((await office.row("memberships", owner.id)).role).toBe("admin");
  await expect(owner.call("deleteWorkspace", TYPED)).rejects.toMatchObject(
    refusal("owner_only"),
  );
  await admin.call("renameWorkspace", { name: " Other Roofing " });
  expect(
    (await owner.call("listActivity", { after: null })).entries,
  ).toMatchObject([
    { actorId: admin.id, deed: { kind: "renamed", to: "Other Roofing" } },
    { actorId: owner.id, deed: { kind: "transferred", userId: admin.id } },
  ]);
});

test("only an active admin can be made the owner", async () => {
  const rep = await office.addMember();
  await owner.call("removeMember", { userId: admin.id, heirId: owner.id });
  for (const userId of [rep.id, admin.id, owner.id, "nobody"]) {
    await expect(
      owner.call("transferOwnership", { userId }),
    ).rejects.toMatchObject(refusal("heir_not_admin"));
  }
});

test.each(["transferOwnership", "removeMember"])(
  "there is exactly one owner when a transfer races %s",
  async (name) => {
    const other = await office.addMember("admin");
    const results = await Promise.allSettled([
      owner.call("transferOwnership", { userId: admin.id }),
      name === "removeMember"
        ? other.call(name, { userId: admin.id, heirId: other.id })
        : owner.call(name, { userId: other.id }),
    ]);
    expect(results.map((r) => r.status).sort()).toEqual([
      "fulfilled",
      "rejected",
    ]);
    await expectOneOwner();
  },
);

test("a rep can make none of the office's calls, nor an admin the owner's", async () => {
  const rep = await office.addMember();
  const stranger = server.phoneOf(await server.addUser("Stranger"), office.id);
  const given = {
    ...{
      backupId: "a",
      pinId: "a",
      userId: admin.id,
      after: null,
      what: "pins",
    },
    ...{
      name: "Name",
      text: "Name",
      timeZone: "UTC",
      filter: ALWAYS,
      ...TYPED,
    },
  };
  const OWNERS = /estore|rename|TimeZone|transfer|deleteWorkspace/;
  const { deleteAccount, takeBackWorkspace, ...calls } = {
    ...companyCalls,
    ...reportCalls,
  };

  for (const [name, { input }] of Object.entries(calls)) {
    const reasonFor = (phone) =>
      phone
        .call(name, pick(given, Object.keys(input.shape)))
        .catch((e) => e.reason);
    expect([name, await reasonFor(stranger)]).toEqual([name, "not_member"]);
    if (OWNERS.test(name)) expect(await reasonFor(admin)).toBe("owner_only");
    else expect(await reasonFor(rep)).toBe("admins_only");
  }
});

test("deleting needs the typed name and shuts everyone out, until the owner takes it back", async () => {
  const removed = await office.addMember();
  await owner.call("removeMember", { userId: removed.id, heirId: owner.id });
  await expect(
    owner.call("deleteWorkspace", { typedName: "Sample" }),
  ).rejects.toMatchObject(refusal("typed_wrong"));
  await owner.call("deleteWorkspace", TYPED);

  await expect(office.knock(owner)).rejects.toMatchObject(
    refusal("not_member"),
  );
  await expect(admin.call("takeBackWorkspace")).rejects.toMatchObject(
    refusal("not_found"),
  );
  await purgeAfter(29.9);
  expect(await owner.call("takeBackWorkspace")).toMatchObject({
    role: "owner",
    deletedAt: null,
  });
  await office.knock(admin);
  await expect(office.knock(removed)).rejects.toMatchObject(
    refusal("not_member"),
  );
  expect(await office.deeds()).toEqual(["taken_back", "deleted", "removed"]);
});

test("a workspace that an earlier release deleted, by ending its Memberships, is taken back with its team", async () => {
  const removed = await office.addMember();
  await owner.call("removeMember", { userId: removed.id, heirId: owner.id });
  const before = await office.rows("memberships");
  await owner.call("deleteWorkspace", TYPED);
  for (const { id } of before) {
    await membershipRef(server.db, office.id, id).update({ active: false });
  }

  expect(await server.call(owner.id, "listWorkspaces")).toMatchObject({
    workspaces: [{ id: office.id }],
  });
  await owner.call("takeBackWorkspace");
  expect(await office.rows("memberships")).toEqual(before);
});

test("after 30 days the purge leaves no document, photo or backup, and spares others", async () => {
  const neighbour = await openOffice(server);
  await neighbour.knock(neighbour.owner);
  await office.addPhoto(
    admin,
    (await office.knock(admin, { outcome: "appointment" })).pinId,
  );
  const polygon = box(35.4, -97.6, 35.5, -97.5);
  await owner.call("saveTerritories", {
    territories: [
      { id: randomUUID(), name: "Town", polygon, repIds: [admin.id] },
    ],
  });
  await owner.call("sendInvites", { emails: ["a@example.com"], role: "rep" });
  await office.backUp();
  const traces = async () =>
    (await everyDocument()).filter((d) => d.includes(office.id));
  expect((await traces()).join()).toMatch(/jobs\/.*\/inbox\//);
  await owner.call("deleteWorkspace", TYPED);

  server.advance(30 * DAY);
  await expect(owner.call("takeBackWorkspace")).rejects.toMatchObject(
    refusal("take_back_over"),
  );
  await purgeAfter(0);
  expect(await traces()).toEqual([]);
  expect(readdirSync(server.mediaFolder)).toEqual([]);
  expect(await neighbour.rows("visits")).toHaveLength(1);
});
