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
