import { omit } from "es-toolkit";
import { openOffice } from "../../../test/TestOffice";
import { startTestServer } from "../../../test/TestServer";
import { jobRef } from "../../jobs";

let server, office;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  office = await openOffice(server);
  await office.knock(office.owner);
});

const cursorOf = async (jobId) => JSON.parse((await office.job(jobId)).cursor);

/** Runs a job through a phase, and stores its cursor as release 1.0.0 did. */
async function leaveNumbered({ jobId }, through, phase, lacking = []) {
  server.advance(31_000);
  while (!(await cursorOf(jobId))?.finished.includes(through)) {
    await server.runJobs(1);
  }
  const { state } = await cursorOf(jobId);
  const cursor = JSON.stringify({ phase, state: omit(state, lacking) });
  await jobRef(server.db, jobId).update({ cursor });
}

test("a restore that release 1.0.0 left waiting for pushes goes on waiting", async () => {
  const { id: backupId } = await office.backUp();
  const { jobId } = await office.owner.call("restoreBackup", { backupId });
  const { pausedAt } = JSON.parse((await office.job(jobId)).params);
  await leaveNumbered({ jobId }, "checkSource", 1);

  const clock = jest.spyOn(server.server, "now");
  clock.mockReturnValue(new Date(pausedAt + 29_999));
  await server.runJobs(3);
  clock.mockRestore();
  expect(await office.rows("backups")).toHaveLength(1);
  expect(await office.finish({ jobId })).toMatchObject({ state: "done" });
  expect(await office.backups()).toMatchObject([{ purpose: "safety" }, {}]);
});

test("a restore that it left half done finishes, and keeps the safety backup that it had made", async () => {
  const saved = await office.tables();
  const { id: backupId } = await office.backUp();
  await office.knock(office.owner);
  const latest = await office.tables();
  const started = await office.owner.call("restoreBackup", { backupId });
  await leaveNumbered(started, "putBack pins", 5);

  server.advance(3_600_000);
  await office.finish(started);
  expect(await office.tables()).toEqual(saved);
  await office.restore({ id: started.jobId });
  expect(await office.tables()).toEqual(latest);
});

test("a recount that it left counted but not ended changes the time zone", async () => {
  const timeZone = "Pacific/Honolulu";
  const started = await office.owner.call("changeTimeZone", { timeZone });
  await leaveNumbered(started, "count", 4, ["live"]);

  await office.finish(started);
  expect(await office.workspace()).toMatchObject({ timeZone, pausedBy: null });
  await office.checkedReport();
});
