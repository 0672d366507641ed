import { coverageOf, territoryToken } from "@hailstep/domain";
import { mapValues, omit } from "es-toolkit";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import {
  anyHistory,
  randomTeam,
} from "../../../../../packages/domain/test/RandomHistory";
import { DOOR, openOffice } from "../../../test/TestOffice";
import { box, refusal, startTestServer } from "../../../test/TestServer";
import { tableRef } from "../../core";
import { jobRef } from "../../jobs";
import { reviveJobs } from "../../jobs/reviveJobs";
import {
  releasePhotoFiles,
  sweepPhotoFiles,
} from "../../photos/sweepPhotoFiles";
import { StoreView, stageEdits } from "../../rows";
import { collectionsThat } from "../backups/Backups";
import { restore } from "../restore/restoreBackup";

let server, office;
const TOWN = box(35.4, -97.6, 35.5, -97.5);

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void (office = await openOffice(server)));

/** Without the fields that a restore keeps for the sake of queued changes. */
const content = (tables) =>
  mapValues(tables, (rows) =>
    rows.map((row) => omit(row, ["version", "changedOn"])),
  );

/** Makes the server's rows those of a workspace in memory. */
async function mirror(company, work) {
  const view = new StoreView(server.db, company.id);
  const stored = await company.tables();
  const rows = Object.keys(stored).flatMap((table) => {
    const ids = [...stored[table], ...work.rows(table)].map(({ id }) => id);
    return [...new Set(ids)].map((id) => ({ table, id }));
  });
  const refs = rows.map((r) =>
    tableRef(server.db, company.id, r.table).doc(r.id),
  );
  const edits = (await server.db.getAll(...refs)).map((held, at) => ({
    ...rows[at],
    before: view.take(held) ?? null,
    after: work.row(rows[at].table, held.id) ?? null,
  }));
  const batch = server.db.batch();
  stageEdits(batch, company.target, edits, view);
  await batch.commit();
}

test("backup then restore gives back every table and report, after any history", () =>
  fc.assert(
    fc.asyncProperty(anyHistory, anyHistory, async (before, since) => {
      const company = await openOffice(server);
      const { work, play } = randomTeam();
      play(before);
      await mirror(company, work);
      const saved = await company.tables();
      const report = await company.checkedReport();
      const backup = await company.backUp();
      play(since);
      await mirror(company, work);
      expect(await company.tables()).not.toEqual(saved);

      expect(await company.restore(backup)).toMatchObject({ state: "done" });
      expect(content(await company.tables())).toEqual(content(saved));
      expect(await company.checkedReport()).toEqual(report);
    }),
    { seed: 11, numRuns: 3, endOnFailure: true },
  ));

test("killed after each step and run again, a restore mends a database that lost its rows", async () => {
  const { id } = await office.addTerritory(TOWN);
  const { pinId } = await office.knock(office.owner, {
    outcome: "appointment",
  });
  await office.owner.save("markDoNotKnock", { pinId, door: DOOR });
  const lost = [...collectionsThat("restore"), "doNotKnockMarks"];
  const saved = await office.tables(lost);
  const { id: backupId } = await office.backUp();
  for (const table of lost.filter((name) => saved[name].length > 0)) {
    await tableRef(server.db, office.id, table)
      .doc(saved[table][0].id)
      .delete();
  }

  const { jobId } = await office.owner.call("restoreBackup", { backupId });
  server.advance(31_000);
  const params = JSON.parse((await office.job(jobId)).params);
  const step = (from) =>
    restore.step(params, from, { ...server.server, jobId });
  let cursor = null;
  do {
    await step(cursor);
    cursor = JSON.parse(JSON.stringify((await step(cursor)).cursor));
  } while (cursor);
  await jobRef(server.db, jobId).delete();

  expect(await office.tables(lost)).toEqual(saved);
  expect((await office.checkedReport()).totals.doors).toBe(1);
  expect(coverageOf(await office.rows("cellTotals")).get(id).pins).toBe(1);
  expect(await office.workspace()).toMatchObject({ epoch: 1, pausedBy: null });
  expect(await office.deeds()).toEqual(["restored", "backed_up"]);
});

test("a restore mends a row that was damaged outside the server", async () => {
  const { pinId } = await office.knock(office.owner);
  const saved = await office.tables();
  const backup = await office.backUp();
  const ref = tableRef(server.db, office.id, "pins").doc(pinId);
  await ref.update({ territoryIds: null, knocks: "none" });

  await office.restore(backup);
  expect(await office.tables()).toEqual(saved);
});

test("a restore leaves a row alone that differs only by an older release's field", async () => {
  const { pinId } = await office.knock(office.owner);
  await tableRef(server.db, office.id, "pins")
    .doc(pinId)
    .update({ retired: [] });
  const stored = await office.row("pins", pinId);

  await office.restore(await office.backUp());
  expect(await office.row("pins", pinId)).toEqual(stored);
});

test("a restore says what will change, and its safety backup takes it back", async () => {
  const { pinId } = await office.knock(office.owner);
  const backup = await office.backUp();
  const preview = () =>
    office.resultOf("previewRestore", { backupId: backup.id });
  expect(await preview()).toEqual([]);
  await office.knock(office.owner, { pinId, outcome: "interested" });
  const latest = await office.tables();
  expect(await preview()).toEqual([
    { table: "pins", now: 1, inBackup: 1, writtenSince: 1 },
    { table: "visits", now: 2, inBackup: 1, writtenSince: 1 },
  ]);

  await office.restore(backup);
  expect(await office.row("pins", pinId)).toMatchObject({
    status: "no_answer",
    version: 2,
  });
  await office.restore((await office.backups())[0]);
  expect(await office.tables()).toEqual(latest);
});

test("queued changes wait out a restore and then land, in a newer territory too", async () => {
  const rep = await office.addMember();
  const { pinId } = await office.knock(office.owner);
  const { id: backupId } = await office.backUp();
  const drawn = {
    id: randomUUID(),
    name: "New",
    polygon: TOWN,
    repIds: [rep.id],
  };
  await office.owner.call("saveTerritories", { territories: [drawn] });
  await server.runJobs();
  const log = (outcome, baseVersion) =>
    rep.change(
      "logOutcome",
      { pinId, visitId: randomUUID(), outcome },
      { baseVersion },
    );
  const [sent, queued] = [log("not_interested", 1), log("interested", 2)];
  await rep.push([sent]);

  const started = await office.owner.call("restoreBackup", { backupId });
  await expect(rep.push([queued])).rejects.toMatchObject(refusal("paused"));
  await office.finish(started);

  const member = await office.row("memberships", rep.id);
  expect(member.scopes).not.toContain(territoryToken(drawn.id));
  expect(await rep.push([sent, queued])).toMatchObject([
    { status: "applied" },
    { status: "applied" },
  ]);
  const outcomes = (await office.rows("visits")).map(({ outcome }) => outcome);
  expect(outcomes.sort()).toEqual(["interested", "no_answer"]);
  await office.checkedReport();
});

test("a restore never rolls back members or do-not-knock marks", async () => {
  const { owner } = office;
  const [stayer, leaver] = [await office.addMember(), await office.addMember()];
  const stops = [];
  for (let stop = 0; stop < 3; stop++) {
    stops.push({ ...DOOR, id: (await office.knock(owner)).pinId });
  }
  // Its pins are yet to be moved into it when the backup is made.
  const { id } = await office.addTerritory(TOWN, [stayer.id, leaver.id]);
  const start = { lat: DOOR.lat, lng: DOOR.lng };
  const route = { routeId: "route", name: "Route", assigneeId: owner.id };
  await owner.save("createRoute", { ...route, start, stops });
  const backup = await office.backUp();
  await owner.call("removeMember", { userId: leaver.id, heirId: owner.id });
  await owner.call("deleteTerritory", { territoryId: id });
  for (const pinId of [stops[0].id, "newer"]) {
    await owner.save("markDoNotKnock", { pinId, door: DOOR });
  }
  await server.runJobs();

  await office.restore(backup);
  server.advance(61_000);
  await reviveJobs.run(server.server);
  await server.runJobs();

  const inTown = { scopes: expect.arrayContaining([territoryToken(id)]) };
  expect((await office.row("territories", id)).repIds).toEqual([stayer.id]);
  expect(await office.row("memberships", stayer.id)).toMatchObject(inTown);
  expect(await office.row("memberships", leaver.id)).toMatchObject({
    active: false,
    scopes: [],
  });
  expect(await office.rows("doNotKnockMarks")).toMatchObject([inTown, inTown]);
  expect((await office.rows("pins")).filter((p) => p.doNotKnock)).toHaveLength(
    2,
  );
  expect((await office.row("routes", "route")).stops).toHaveLength(2);
});

test("a deleted photo's file is kept while a backup names it", async () => {
  const { pinId } = await office.knock(office.owner);
  const photo = await office.addPhoto(office.owner, pinId);
  const backup = await office.backUp();
  const ref = tableRef(server.db, office.id, "photos").doc(photo.id);
  const before = await ref.get();
  await office.owner.save("deletePin", { pinId });
  await releasePhotoFiles.run(
    { before, after: await ref.get() },
    server.server,
  );
  server.advance(48 * 3_600_000);
  await sweepPhotoFiles.run(server.server);
  await server.runJobs();

  await office.restore(backup);
  expect(existsSync(office.fileOf(await office.row("photos", photo.id)))).toBe(
    true,
  );
});

test("a damaged, newer or foreign backup is refused with its cause, and changes nothing", async () => {
  await office.knock(office.owner);
  const backup = await office.backUp();
  await office.knock(office.owner);
  const rows = await office.everyRow();
  const text = readFileSync(office.fileOf(backup), "utf8");
  const foreign = office.fileOf(await (await openOffice(server)).backUp());

  for (const [reason, file] of [
    ["backup_damaged", text.slice(0, text.indexOf('"visits":['))],
    ["backup_damaged", text.replace("35.46756", "35.46757")],
    ["backup_damaged", "<html>Not found</html>"],
    ["backup_damaged", ""],
    ["backup_newer", text.replace('"format":1', '"format":2')],
    ["backup_foreign", readFileSync(foreign, "utf8")],
  ]) {
    writeFileSync(office.fileOf(backup), file);
    expect(await office.restore(backup)).toMatchObject({
      state: "failed",
      reason,
    });
  }
  rmSync(office.fileOf(backup));
  await expect(office.restore(backup)).rejects.toMatchObject(
    refusal("backup_missing"),
  );
  expect(await office.everyRow()).toEqual(rows);
  expect(await office.backups()).toEqual([backup]);
  expect(await office.workspace()).toMatchObject({ epoch: 0, pausedBy: null });
});
