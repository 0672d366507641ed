import { randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { DOOR, openOffice } from "../../../test/TestOffice";
import { box, refusal, startTestServer } from "../../../test/TestServer";
import { userFor } from "../../accounts/Users";
import { userRef } from "../../core";
import { jobRef } from "../../jobs";
import { reviveJobs } from "../../jobs/reviveJobs";
import { eraseHomeowner } from "../eraseHomeowner";

let server, office, owner;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  office = await openOffice(server);
  owner = office.owner;
});

const deleteAccount = ({ id, email }) =>
  server.call(id, "deleteAccount", { typedEmail: email.toUpperCase() });

async function homeowner(name) {
  const { pinId, visitId: dealId } = await office.knock(owner, {
    outcome: "appointment",
    contact: { name, phone: "(405) 555-0101" },
    note: `${name} has a dog`,
    followUpAt: "2030-01-01T00:00:00.000Z",
  });
  const onDeal = () => ({ pinId, dealId, noteId: randomUUID() });
  await owner.save("addDealNote", { ...onDeal(), text: `Call ${name}` });
  await owner.save("editDeal", {
    ...onDeal(),
    details: { claimNumber: name, value: 9000 },
  });
  await owner.save("markDoNotKnock", { pinId, door: DOOR, note: name });
  return { pinId, photo: await office.addPhoto(owner, pinId) };
}

test("an erased homeowner leaves the rows, the photos and every backup", async () => {
  const [erased, kept] = [
    await homeowner("Erasable"),
    await homeowner("Keepable"),
  ];
  const backup = await office.backUp();
  const report = await office.checkedReport();
  await owner.call("eraseHomeowner", { pinId: erased.pinId });

  await expect(office.download(backup)).rejects.toMatchObject(
    refusal("backup_being_erased"),
  );
  await server.runJobs();
  for (const text of [
    JSON.stringify(await office.everyRow()),
    await office.download(backup),
  ]) {
    expect(text).not.toMatch(new RegExp(`Erasable|${erased.photo.id}`));
    expect(text).toContain("Call Keepable");
  }
  expect(existsSync(office.fileOf(erased.photo))).toBe(false);
  expect(existsSync(office.fileOf(kept.photo))).toBe(true);
  expect(await office.checkedReport()).toEqual(report);
});

test("a restore does not bring a homeowner back, even from a file not yet rewritten", async () => {
  const { pinId } = await homeowner("Erasable");
  const backup = await office.backUp();
  await owner.call("eraseHomeowner", { pinId });
  await jobRef(server.db, `tidyBackups_${office.id}`).delete();
  expect(readFileSync(office.fileOf(backup), "utf8")).toContain("Erasable");

  expect(await office.restore(backup)).toMatchObject({ state: "done" });
  expect(JSON.stringify(await office.everyRow())).not.toContain("Erasable");
  expect(await office.row("pins", pinId)).toMatchObject({
    photoCount: 0,
    doNotKnock: true,
  });
});

test("an erasure that was under way as a restore began is not undone by it", async () => {
  const { pinId } = await homeowner("Erasable");
  const { id: backupId } = await office.backUp();
  const admitted = { userId: owner.id, workspace: await office.workspace() };
  const started = await owner.call("restoreBackup", { backupId });
  server.advance(29_500);
  await server.runJobs(1);
  await eraseHomeowner(
    { workspaceId: office.id, pinId },
    { ...server.server, ...admitted },
  );

  expect(await office.finish(started)).toMatchObject({ state: "done" });
  expect(JSON.stringify(await office.everyRow())).not.toContain("Erasable");
});

test("an erasure reaches the backups though their tidying was just ending", async () => {
  const { pinId } = await homeowner("Erasable");
  const backup = await office.backUp();
  const tidying = jobRef(server.db, `tidyBackups_${office.id}`);
  await tidying.update({ state: "running", leaseUntil: Infinity });
  await owner.call("eraseHomeowner", { pinId });
  await tidying.update({ state: "done", leaseUntil: null });

  server.advance(61_000);
  await reviveJobs.run(server.server);
  await server.runJobs();
  expect(readFileSync(office.fileOf(backup), "utf8")).not.toContain("Erasable");
});

test("a homeowner whose pin was deleted is found in the backups and erased from them", async () => {
  const { pinId, photo } = await homeowner("Erasable");
  await homeowner("Keepable");
  const backup = await office.backUp();
  await owner.save("clearDoNotKnock", { pinId });
  await owner.save("deletePin", { pinId });
  const find = (text) => office.resultOf("findDeletedDoors", { text });

  for (const text of [
    "ERASABLE",
    "+1 405.555.0101",
    "412 North Sample Street, Oklahoma City, OK",
  ]) {
    expect(await find(text)).toEqual([{ pinId, ...DOOR }]);
  }
  expect(await find("Keepable")).toEqual([]);
  await owner.call("eraseHomeowner", { pinId });
  expect(await find(DOOR.address)).toEqual([]);

  await office.restore(backup);
  const jobs = (await server.db.collection("jobs").get()).docs;
  const left = [
    await office.download(backup),
    await office.everyRow(),
    jobs.map((job) => job.data()),
  ];
  expect(JSON.stringify(left)).not.toMatch(/erasable/i);
  expect(await office.row("pins", pinId)).toMatchObject(DOOR);
  expect(existsSync(office.fileOf(photo))).toBe(false);
  await expect(
    owner.call("eraseHomeowner", { pinId: "never-here" }),
  ).rejects.toMatchObject(refusal("not_found"));
});

test("a user's account, inbox, invites and name go, and their work stays", async () => {
  const email = "leaver@example.com";
  const elsewhere = await openOffice(server);
  await elsewhere.owner.call("sendInvites", { emails: [email], role: "rep" });
  await owner.call("sendInvites", { emails: [email], role: "rep" });
  const code = /code=([\w-]+)/.exec(server.mail.at(-1).text)[1];
  const { user } = await server.call(null, "acceptInvite", { code });
  await userRef(server.db, user.id).update({ displayName: "Sample Leaver" });
  await owner.call("changeRole", { userId: user.id, role: "admin" });
  const polygon = box(35.4, -97.6, 35.5, -97.5);
  await owner.call("saveTerritories", {
    territories: [
      { id: randomUUID(), name: "Town", polygon, repIds: [user.id] },
    ],
  });
  const phone = server.phoneOf(user, office.id);
  await office.knock(phone);
  const backup = await office.backUp();
  expect(await office.download(backup)).toMatch(/Sample Leaver[^]*leaver@/);

  await deleteAccount(user);
  await server.runJobs();
  await office.restore(backup);

  const profile = userRef(server.db, user.id);
  expect((await profile.get()).exists).toBe(false);
  expect(await profile.listCollections()).toEqual([]);
  await expect(server.server.auth.getUser(user.id)).rejects.toThrow(/no user/);
  await expect(office.knock(phone)).rejects.toMatchObject(
    refusal("not_member"),
  );
  const left = [
    await office.everyRow(),
    await office.download(backup),
    await owner.call("listActivity", { after: null }),
    await office.rows("roster"),
    await elsewhere.rows("invites"),
  ];
  expect(JSON.stringify(left)).not.toMatch(/leaver/i);
  expect((await office.checkedReport()).reps[user.id].doors).toBe(1);
  expect((await userFor(server.server, email)).id).not.toBe(user.id);
});

test("someone with no workspace can delete their data, and an owner only after theirs", async () => {
  const alone = await server.addUser("Sample user");
  await expect(
    deleteAccount({ ...alone, email: "other@example.com" }),
  ).rejects.toMatchObject(refusal("typed_wrong"));
  await deleteAccount(alone);
  await expect(server.call(alone.id, "listWorkspaces")).rejects.toMatchObject(
    refusal("signed_out"),
  );

  await expect(deleteAccount(owner)).rejects.toMatchObject(
    refusal("owns_workspace"),
  );
  expect((await office.row("teammates", owner.id)).displayName).toBe(
    "Sample Owner",
  );
  await owner.call("deleteWorkspace", { typedName: "Sample Roofing" });
  await deleteAccount(owner);
  expect((await office.row("teammates", owner.id)).displayName).toBe("");
});
