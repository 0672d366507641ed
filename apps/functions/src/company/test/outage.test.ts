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

test("a restore that has begun to alter rows outwaits the store, and then finishes", async () => {
  const { jobId } = await office.owner.call("restoreBackup", {
    backupId: backup.id,
  });
  server.advance(31_000);
  while (!(await office.job(jobId)).cursor.includes('"live"')) {
    await server.runJobs(1);
  }
  takeStoreDown();
  await pass(5);
  expect((await office.workspace()).pausedBy).toBe(jobId);

  jest.restoreAllMocks();
  await pass(5);
  expect(await office.job(jobId)).toMatchObject({ state: "done" });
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
