import { openOffice } from "../../../test/TestOffice";
import { refusal, startTestServer } from "../../../test/TestServer";
import { reviveJobs } from "../../jobs/reviveJobs";

jest.mock("firebase-functions/logger");

let server, office, backup;
beforeAll(async () => {
  server = await startTestServer();
  office = await openOffice(server);
  await office.knock(office.owner);
  backup = await office.backUp();
});
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

function takeStoreDown() {
  for (const method of ["put", "signedUrl", "remove"]) {
    jest
      .spyOn(server.server.mediaStore, method)
      .mockRejectedValue(new Error("This test's own outage"));
  }
}

async function pass(minutes) {
  for (let minute = 0; minute < minutes; minute++) {
    server.advance(60_000);
    await reviveJobs.run(server.server);
    await server.runJobs();
  }
}

test("with the media store down, a restore is refused and pauses nothing", async () => {
  takeStoreDown();
  await expect(office.restore(backup)).rejects.toMatchObject(
    refusal("storage_down"),
  );
  await office.knock(office.owner);
});

test.each([
  ["restoreBackup", () => ({ backupId: backup.id })],
  ["changeTimeZone", () => ({ timeZone: "America/Denver" })],
  ["backUpNow", () => ({})],
])(
  "if the store goes down after %s, the job ends in minutes, pushes land, and nothing is left",
  async (name, input) => {
    const before = await office.workspace();
    const { jobId } = await office.owner.call(name, input());
    takeStoreDown();
    await pass(3);

    expect(await office.job(jobId)).toMatchObject({ state: "failed" });
    expect(await office.workspace()).toEqual(before);
    await office.knock(office.owner);

    jest.restoreAllMocks();
    await pass(1);
    expect(await office.rows("backups")).toMatchObject([{ id: backup.id }]);
  },
);

/** Leaves a restore with its pins put back, and its visits not yet. */
async function stallRestore() {
  await office.knock(office.owner);
  const { jobId } = await office.owner.call("restoreBackup", {
    backupId: backup.id,
  });
  server.advance(31_000);
  while (!(await office.job(jobId)).cursor.includes("putBack pins")) {
    await server.runJobs(1);
  }
  takeStoreDown();
  await pass(10);
  return jobId;
}

test("a restore that has begun to alter rows says that it waits, and finishes within a minute of the store's return", async () => {
  const jobId = await stallRestore();
  expect((await office.workspace()).pausedBy).toBe(jobId);
  expect((await office.job(jobId)).failingSince).toEqual(expect.any(Number));

  jest.restoreAllMocks();
  await pass(1);
  expect(await office.job(jobId)).toMatchObject({ state: "done" });
});

test("after an hour it ends and tells the admins, and either backup mends the workspace", async () => {
  const [admin, rep] = [
    await office.addMember("admin"),
    await office.addMember(),
  ];
  const jobId = await stallRestore();
  server.advance(3_600_000);
  await pass(1);

  const kind = "restore_unfinished";
  expect(await office.job(jobId)).toMatchObject({ reason: kind });
  expect((await office.deeds())[0]).toBe(kind);
  const told = server.pushes.filter((p) => p.message.content.kind === kind);
  expect(told.map(({ userId }) => userId).sort()).toEqual(
    [office.owner.id, admin.id].sort(),
  );
  await office.knock(rep);

  jest.restoreAllMocks();
  await pass(1);
  await office.restore({ id: jobId });
  expect((await office.checkedReport()).totals.doors).toBe(2);
  await office.restore(backup);
  expect((await office.checkedReport()).totals.doors).toBe(1);
});

test("an erasure whose photos cannot be removed is not recorded as done", async () => {
  const { pinId } = await office.knock(office.owner);
  await office.addPhoto(office.owner, pinId);
  takeStoreDown();
  await expect(
    office.owner.call("eraseHomeowner", { pinId }),
  ).rejects.toThrow();
  expect(await office.deeds()).not.toContain("homeowner_erased");
});
