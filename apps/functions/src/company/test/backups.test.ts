import { serverTables, tableNames } from "@hailstep/domain";
import { difference } from "es-toolkit";
import { existsSync, readFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { openOffice } from "../../../test/TestOffice";
import { startTestServer } from "../../../test/TestServer";
import { backedUpTables, backupRef } from "../backups/Backups";

let server, office;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void (office = await openOffice(server)));

test("every table that the server names is backed up, or left out on purpose", () => {
  const root = path.join(__dirname, "../..");
  const named = readdirSync(root, { recursive: true })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .map((file) => readFileSync(path.join(root, file), "utf8"))
    .flatMap((code) => [...code.matchAll(/tableRef\([^()]*"(\w+)",?\s*\)/g)])
    .map(([, table]) => table);
  const all = [...named, ...tableNames, ...Object.keys(serverTables)];
  const leftOut = [
    ...["cellTotals", "recentTotals", "weekTotals", "monthTotals"], // Counted again.
    ...["receipts", "tombstones"], // The state of syncing.
    ...["backups", "photoFiles"], // Lists of what the media store holds.
    "roster", // A copy of the members' addresses, built again if lost.
    ...["imports", "importParts", "importPieces"], // Imports in progress.
  ];

  expect(named).toContain("invites");
  expect(difference(all, [...backedUpTables, ...leftOut])).toEqual([]);
});

test("an admin downloads versioned JSON of every table, without invites' codes", async () => {
  const admin = await office.addMember("admin");
  const { pinId } = await office.knock(admin);
  await admin.call("sendInvites", { emails: ["a@example.com"], role: "rep" });
  const { jobId } = await admin.call("backUpNow");
  expect(await admin.call("backUpNow")).toEqual({ jobId });
  expect(await admin.call("listBackups")).toEqual({ backups: [], jobId });
  await server.runJobs();

  const [backup] = await office.backups();
  const text = await office.download(backup);
  const file = JSON.parse(text);
  expect(file).toMatchObject({
    format: 1,
    workspace: { name: "Sample Roofing" },
  });
  expect(Object.keys(file.tables)).toEqual(backedUpTables);
  expect(file.tables.pins).toMatchObject([{ id: pinId }]);
  expect(file.tables.invites).toMatchObject([{ email: "a@example.com" }]);
  expect(text).not.toContain("codeHash");
  expect(backup.rows).toMatchObject({ pins: 1, memberships: 2, deals: 0 });
  expect(backup.sizeBytes).toBe(statSync(office.fileOf(backup)).size);
  expect(readdirSync(server.mediaFolder).join()).not.toContain("part");
  expect(await office.deeds()).toEqual([
    "backup_downloaded",
    "backed_up",
    "invited",
  ]);
});

test.each([
  ["leaves out what is written while it runs", 0, 1],
  ["starts over once its moment is too old to read", 51 * 60_000, 2],
])("a backup %s", async (_, pause, rows) => {
  await office.knock(office.owner);
  await office.owner.call("backUpNow");
  await server.runJobs(1);
  await office.knock(office.owner);
  server.advance(pause);
  await server.runJobs();

  expect(await office.backups()).toMatchObject([
    { rows: { pins: rows, visits: rows } },
  ]);
});

test("ten backups are kept, and a restore never prunes the one that it reads", async () => {
  const [oldest, second] = [await office.backUp(), await office.backUp()];
  const stored = await office.row("backups", second.id);
  for (let copy = 0; copy < 8; copy++) {
    const ids = { workspaceId: office.id, backupId: `copy-${copy}` };
    const ref = backupRef(server.db, ids);
    const { readTime: moment } = await ref.get();
    await ref.set({ ...stored, id: ref.id, fileKey: ref.id, moment });
  }

  expect(await office.restore(oldest)).toMatchObject({ state: "done" });
  const kept = await office.backups();
  expect(await office.rows("backups")).toHaveLength(10);
  expect([kept[0].purpose, kept[9].id]).toEqual(["safety", oldest.id]);
  expect(existsSync(office.fileOf(second))).toBe(false);

  await office.backUp();
  expect(await office.rows("backups")).toHaveLength(10);
  expect(existsSync(office.fileOf(oldest))).toBe(false);
});
