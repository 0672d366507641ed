import { startTestServer } from "../../../test/TestServer";
import { Refusal } from "../../core";
import { LEASE_MS, inPhases, jobRef, runJob, startJob } from "..";
import { reviveJobs } from "../reviveJobs";

jest.mock("firebase-functions/logger");

let backend;
beforeAll(async () => (backend = await startTestServer()));
afterAll(() => backend.stop());

/** A job that counts to three, and calls `atStep` on the way. */
async function counter(atStep = () => {}, id = undefined) {
  const steps = [];
  const job = {
    kind: "count",
    abandon: jest.fn(),
    async step({ total }, cursor) {
      const done = (cursor ?? 0) + 1;
      steps.push(done);
      await atStep(done, steps);
      return { cursor: done < total ? done : null, progress: { done, total } };
    },
  };
  const start = { id, workspaceId: null, params: { total: 3 } };
  const jobId = await startJob(backend.server, job, start);
  return {
    job,
    steps,
    run: (ms) => runJob(backend.server, [job], jobId, ms),
    stored: async () => (await jobRef(backend.db, jobId).get()).data(),
  };
}

async function reviveAfter(ms) {
  backend.advance(ms);
  await reviveJobs.run(backend.server);
}

test("two runs at once take each step once", async () => {
  const { run, steps, stored } = await counter();
  await Promise.all([run(), run()]);
  expect(steps).toEqual([1, 2, 3]);
  expect(await stored()).toMatchObject({
    state: "done",
    progress: { done: 3 },
  });
});

test("a run that is out of time hands over, and a second start changes nothing", async () => {
  const { run, stored } = await counter(undefined, "only-one");
  await run(0);
  await counter(undefined, "only-one");
  expect(await stored()).toMatchObject({ state: "queued", cursor: "1" });
});

test("an ended job's record expires, unless the job is started again", async () => {
  const { run, stored } = await counter(undefined, "repeated");
  await run();
  expect((await stored()).expiresAt.toDate() > backend.server.now()).toBe(true);
  await counter(undefined, "repeated");
  expect((await stored()).expiresAt).toBeNull();
});

test("a dead run is picked up at its cursor, and cannot write once it wakes", async () => {
  let wake, hung;
  const hasHung = new Promise((resolve) => (hung = resolve));
  const { run, steps, stored } = await counter((_, taken) => {
    if (taken.length !== 2) return;
    hung();
    return new Promise((resolve) => (wake = resolve));
  });
  const dead = run();
  await hasHung;
  await reviveAfter(LEASE_MS / 2);
  expect((await stored()).state).toBe("running");

  await reviveAfter(LEASE_MS);
  await run();
  wake();
  await dead;
  expect(steps).toEqual([1, 2, 2, 3]);
  expect((await stored()).state).toBe("done");
});

test("a refusal ends a job with its reason, after it has tidied up", async () => {
  const { job, run, stored } = await counter(() => {
    throw new Refusal("malformed");
  });
  await run();
  expect(job.abandon).toHaveBeenCalledTimes(1);
  expect(await stored()).toMatchObject({
    state: "failed",
    reason: "malformed",
  });
});

test("a step that keeps crashing is tried every minute, and given up after an hour", async () => {
  const { run, steps, stored } = await counter(() => {
    throw new Error("This test's own fault");
  });
  for (const minutes of [0, 1, 1, 1, 1, 54]) {
    await reviveAfter(minutes * 60_000);
    await run();
  }
  expect(steps).toHaveLength(6);
  expect((await stored()).state).toBe("running");

  await reviveAfter(2 * 60_000);
  await run();
  expect(await stored()).toMatchObject({ reason: "server_error" });
});

test("a job of a kind that this release lacks ends, and so holds up no restore", async () => {
  const start = { workspaceId: null, params: null };
  const jobId = await startJob(backend.server, { kind: "retired" }, start);
  for (let round = 0; round < 3; round++) {
    await runJob(backend.server, [], jobId);
    await reviveAfter(3_600_000);
  }
  expect((await jobRef(backend.db, jobId).get()).get("state")).toBe("failed");
});

test("a release that adds and moves phases runs each once in a job under way", async () => {
  const ran = [];
  const stepOf = (...names) =>
    inPhases(
      Object.fromEntries(names.map((n) => [n, async () => ran.push(n) && {}])),
    );
  let { cursor } = await stepOf("check", "wait", "write")(null, null);
  const next = stepOf("wait", "copy", "check", "write");
  while (cursor) ({ cursor } = await next(null, cursor));
  expect(ran).toEqual(["check", "wait", "copy", "write"]);
});
