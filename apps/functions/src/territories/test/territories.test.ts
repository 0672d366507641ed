import { insert, newPin } from "@hailstep/domain";
import { GrpcStatus, WriteBatch } from "firebase-admin/firestore";
import { randomUUID as newId } from "node:crypto";
import { box, refusal, startTestServer } from "../../../test/TestServer";
import { workspaceRef } from "../../core";
import { jobRef } from "../../jobs";
import { reviveJobs } from "../../jobs/reviveJobs";
import { commitRows } from "../../rows";

const WEST = { lat: 35.45, lng: -97.58, address: null };
const EAST = { lat: 35.45, lng: -97.52, address: null };
const WHOLE = box(35.44, -97.6, 35.46, -97.5);
const WEST_HALF = box(35.44, -97.6, 35.46, -97.55);
let backend, company, owner, rep, id;
beforeAll(async () => (backend = await startTestServer()));
beforeEach(async () => {
  company = await backend.addCompany();
  owner = company.owner;
  rep = await company.addMember();
  id = newId();
});
afterAll(() => backend.stop());

const send = (...given) =>
  owner.call("saveTerritories", {
    territories: given.map((fields) => ({ id, name: "Oak Hills", ...fields })),
  });
async function save(...given) {
  const reply = await send(...given);
  await backend.runJobs();
  return reply;
}
async function addPins(...doors) {
  const pins = doors.map((door) =>
    newPin({
      ...door,
      id: newId(),
      workspaceId: company.id,
      createdBy: owner.id,
      createdAt: new Date().toISOString(),
      territoryId: null,
      territoryIds: [],
    }),
  );
  await commitRows(company.target, async () =>
    pins.map((pin) => insert("pins", pin)),
  );
  return pins.map((pin) => pin.id);
}
const territoriesOf = async (pinId) =>
  (await company.row("pins", pinId)).territoryIds;

test("two admins' edits to different parts of a territory both stand, and a new one needs a name", async () => {
  const unnamed = { name: undefined, polygon: WHOLE };
  await expect(send(unnamed)).rejects.toThrow("not_found");
  await send({ polygon: WHOLE });
  await send({ name: "Elm Hills" });
  await send({ ...unnamed, colour: "#112233" });
  expect(await company.row("territories", id)).toMatchObject({
    name: "Elm Hills",
    colour: "#112233",
  });
});

test("pins and the rows on them follow a territory as it is drawn, redrawn and deleted", async () => {
  const [west, east] = await addPins(WEST, EAST);
  const visitId = newId();
  await owner.save("logOutcome", {
    pinId: east,
    visitId,
    outcome: "appointment",
  });

  await save({ polygon: WHOLE, repIds: [rep.id] });
  expect((await company.row("deals", visitId)).scopes).toContain(`t:${id}`);
  expect(backend.pushes.at(-1)).toMatchObject({ userId: rep.id });
  const { revision } = await company.row("pins", west);

  await save({ polygon: WEST_HALF });
  expect(await company.row("pins", east)).toMatchObject({
    territoryId: null,
    version: 1,
  });
  expect(await company.row("pins", west)).toMatchObject({ revision });
  const gone = (await company.rows("tombstones")).map(({ table }) => table);
  expect(gone.sort()).toEqual(["deals", "pins", "visits"]);

  await owner.call("deleteTerritory", { territoryId: id });
  await backend.runJobs();
  expect(await territoriesOf(west)).toEqual([]);
  expect(await company.row("memberships", rep.id)).toMatchObject({
    scopes: [`u:${rep.id}`],
    formerScopes: [`t:${id}`],
  });
});

test("a hole leaves its pins out, a far part takes its pins in, and the smallest territory leads", async () => {
  const far = { lat: 37.5, lng: -95.5, address: null };
  const pins = await addPins(WEST, EAST, far);
  const hole = box(35.445, -97.53, 35.455, -97.51).coordinates[0];
  const coordinates = [
    [...WHOLE.coordinates, hole],
    box(37, -96, 38, -95).coordinates,
  ];
  const small = newId();
  await save(
    { polygon: { type: "MultiPolygon", coordinates } },
    { id: small, polygon: WEST_HALF },
  );
  expect(await Promise.all(pins.map(territoriesOf))).toEqual([
    [small, id],
    [],
    [id],
  ]);
});

test("a territory that outgrows another gives up the lead on the pins that they share", async () => {
  const [pinId] = await addPins(WEST);
  const other = newId();
  await save({ polygon: WEST_HALF }, { id: other, polygon: WHOLE });
  await save({ polygon: box(35.44, -97.6, 35.46, -97.4) });
  expect(await territoriesOf(pinId)).toEqual([other, id]);
});

test.each([
  ["reassigned", () => save({ repIds: [] })],
  ["redrawn", () => save({ polygon: WEST_HALF })],
  ["deleted", () => owner.call("deleteTerritory", { territoryId: id })],
])(
  "work logged before a territory was %s is recorded, and opens nothing",
  async (_, lose) => {
    const [pinId] = await addPins(EAST);
    await save({ polygon: WHOLE, repIds: [rep.id] });
    const knock = (outcome, more) => ({
      pinId,
      visitId: newId(),
      outcome,
      ...more,
    });
    const late = knock("come_back", { followUpAt: "2030-01-01T15:00:00.000Z" });
    const queued = rep.change("logOutcome", late);
    await lose();
    await backend.runJobs();
    const contact = { name: "Sample Homeowner", phone: "" };
    await owner.save("logOutcome", knock("appointment", { contact }));

    expect(await rep.push([queued])).toMatchObject([
      { notices: ["late_work"] },
    ]);
    const { scopes } = await company.row("memberships", rep.id);
    const tables = ["pins", "visits", "followUps", "deals"];
    const readable = (await Promise.all(tables.map(company.rows)))
      .flat()
      .filter((row) => row.scopes.some((token) => scopes.includes(token)));
    expect(readable.map((row) => row.id)).toEqual([late.visitId, late.visitId]);
    expect(JSON.stringify(readable)).not.toContain(contact.name);
  },
);

test("a new name or rep starts no job", async () => {
  await save({ polygon: WHOLE });
  expect(await save({ name: "Elm", repIds: [rep.id] })).toEqual({
    jobId: null,
  });
  expect((await company.row("memberships", rep.id)).scopes).toContain(
    `t:${id}`,
  );
});

test("the job goes on from where it stopped, and shows its progress", async () => {
  await addPins(...Array(200).fill(WEST));
  const job = jobRef(backend.db, (await send({ polygon: WHOLE })).jobId);
  await backend.runJobs(1);
  expect((await job.get()).get("progress")).toEqual({ done: 180, total: 200 });
  await backend.runJobs();
  expect((await job.get()).get("state")).toBe("done");
  const pins = await company.rows("pins");
  expect(pins.filter((pin) => pin.territoryId === id)).toHaveLength(200);
});

test("a second look finds a pin that was being written as the job began", async () => {
  await save({ polygon: WHOLE });
  const [late] = await addPins(WEST);
  backend.advance(61_000);
  await reviveJobs.run(backend.server);
  await backend.runJobs();
  expect(await territoriesOf(late)).toEqual([id]);
});

test("one bad outline or rep refuses the whole save, by name", async () => {
  const [a, b, c, d] = WHOLE.coordinates[0];
  const bowTie = { type: "Polygon", coordinates: [[a, c, b, d, a]] };
  await expect(
    send({ polygon: WHOLE }, { id: newId(), name: "Elm", polygon: bowTie }),
  ).rejects.toMatchObject({
    details: { reason: "outline_crosses", values: { name: "Elm" } },
  });
  await expect(
    send({ polygon: WHOLE, repIds: [newId()] }),
  ).rejects.toMatchObject(refusal("assignee_unknown"));
  expect(await company.rows("territories")).toEqual([]);
});

test("nothing is written while the workspace is paused", async () => {
  const [pinId] = await addPins(WEST);
  await send({ polygon: WHOLE });
  await workspaceRef(backend.db, company.id).update({ pausedBy: "restore" });
  await backend.runJobs();
  expect(await territoriesOf(pinId)).toEqual([]);
  await expect(send({})).rejects.toMatchObject(refusal("paused"));
});

test("a page of pins that is too much for one commit is placed in smaller ones", async () => {
  const pins = await addPins(...Array(100).fill(WEST));
  await send({ polygon: WHOLE });
  const { commit } = WriteBatch.prototype;
  const limited = jest
    .spyOn(WriteBatch.prototype, "commit")
    .mockImplementation(function () {
      return this._opCount > 60
        ? Promise.reject(
            Object.assign(new Error("Too big"), {
              code: GrpcStatus.INVALID_ARGUMENT,
            }),
          )
        : commit.call(this);
    });
  await backend.runJobs().finally(() => limited.mockRestore());
  const placed = (await company.rows("pins")).map((pin) => pin.territoryId);
  expect(placed).toEqual(pins.map(() => id));
});
