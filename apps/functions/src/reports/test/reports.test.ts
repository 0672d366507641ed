import { insert, newPin } from "@hailstep/domain";
import { parse } from "csv-parse/sync";
import { pick, range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { importAs } from "../../../../../dev/imports/ImportAs";
import { memoryFile } from "../../../../../dev/imports/MemoryFile";
import { ALWAYS, DOOR, openOffice } from "../../../test/TestOffice";
import { box, refusal, startTestServer } from "../../../test/TestServer";
import { tableRef } from "../../core";
import { commitRows, stageTotals } from "../../rows";
import { gatherRepsTotals } from "../gatherRepsTotals";
import { gatherTotals } from "../gatherTotals";

let server, office, rep, territory;
const TOWN = box(35.4, -97.6, 35.5, -97.5);

beforeAll(async () => {
  server = await startTestServer();
  server.setClock("2026-06-10T15:00:00Z");
});
afterAll(() => server.stop());
beforeEach(async () => {
  office = await openOffice(server);
  rep = await office.addMember();
  territory = await office.addTerritory(TOWN, [rep.id]);
});

const onDay = (day) => ({ ...ALWAYS, from: day, to: day });
async function gather(schedule = gatherTotals) {
  await schedule.run(server.server);
  await server.runJobs();
}
const documents = () =>
  Promise.all(
    ["recentTotals", "weekTotals", "monthTotals"].map(
      async (table) => (await office.rows(table)).length,
    ),
  );
const exported = async (what) =>
  (await office.owner.call("exportRows", { what, after: null })).text;
const lines = async (what) =>
  parse(await exported(what), { bom: true, columns: true });

test("F25: work sent weeks late counts on the day that it happened", async () => {
  const evening = { madeAt: "2026-05-01T02:30:00.000Z" };
  const { pinId } = await office.knock(rep, {}, evening);
  await office.knock(rep, { pinId, outcome: "appointment" }, evening);

  const report = await office.checkedReport({ ...ALWAYS, repId: rep.id });
  expect(report.doorsByDay).toEqual({ "2026-04-30": 1 });
  expect(report.hours).toEqual({ opened: { 21: 1 }, shut: { 21: 1 } });
  expect(report.territories[territory.id].outcomes.appointment).toBe(1);
  expect((await office.checkedReport(onDay("2026-05-01"))).reps).toEqual({});
});

test("F22: an undone appointment and a deleted pin are not counted", async () => {
  await rep.save(
    "undoOutcome",
    await office.knock(rep, { outcome: "appointment" }),
  );
  const { pinId } = await office.knock(rep, { outcome: "appointment" });
  expect((await office.checkedReport()).totals.doors).toBe(1);

  await office.owner.save("deletePin", { pinId });
  expect((await office.checkedReport()).reps).toEqual({});
});

test("a crew's fresh work is in four documents at most, until it is gathered into one a period", async () => {
  const crew = await Promise.all(range(6).map(() => office.addMember()));
  for (const [turn, phone] of crew.entries()) {
    const madeAt = `2026-05-${turn < 5 ? 12 : 19}T15:00:00.000Z`;
    await office.knock(phone, { outcome: "appointment" }, { madeAt });
  }
  const repId = crew[0].id;
  const filters = [ALWAYS, onDay("2026-05-12"), { ...ALWAYS, repId }];
  const reports = () => Promise.all(filters.map(office.checkedReport));
  const fresh = await reports();
  expect(fresh.map(({ totals }) => totals.doors)).toEqual([6, 5, 1]);
  const [shards, ...periods] = await documents();
  expect(shards).toBeLessThanOrEqual(4);
  expect(periods).toEqual([0, 0]);

  await gather();
  expect(await documents()).toEqual([0, 2, 1]);
  expect(await reports()).toEqual(fresh);
});

test("a knock that finds the shards full is counted rep by rep, as in format 1, and gathered", async () => {
  const shards = tableRef(server.db, office.id, "recentTotals");
  const fill = (id, size) =>
    shards.doc(id).set({ counts: {}, filler: Buffer.alloc(size) });
  let size = 2 ** 20 - 1024;
  for (let more = 512; more > 16; more /= 2) {
    size += await fill("0", size + more).then(
      () => more,
      () => 0,
    );
  }
  await Promise.all(["1", "2", "3"].map((id) => fill(id, size)));

  await office.knock(rep);
  expect(await documents()).toEqual([4, 1, 1]);
  expect((await office.checkedReport()).totals.doors).toBe(1);
  await gather(gatherRepsTotals);
  expect(await office.rows("monthTotals")).toMatchObject([{ repId: "" }]);
  expect((await office.checkedReport()).totals.doors).toBe(1);
});

test("a team too large for one document, and for one step of the job, is gathered whole", async () => {
  const doorOf = (repId, start) => ({
    collection: "weekTotals",
    id: `${repId}_${start}`,
    labels: { repId, start },
    counts: { [`|${start}|doors`]: 1 },
  });
  const batch = server.db.batch();
  stageTotals(batch, office.target, [
    ...range(201).map((n) => doorOf(`rep-${n}`, "2026-05-11")),
    doorOf("rep-last", "2026-05-18"),
  ]);
  await batch.commit();

  await gather(gatherRepsTotals);
  const filter = { ...ALWAYS, from: "2026-05-11", to: "2026-05-18" };
  const { totals } = await office.owner.call("getReport", { filter });
  expect(totals.doors).toBe(202);
  expect(await office.rows("weekTotals")).toHaveLength(3);
});

test("undo, late work and a restore keep gathered totals right", async () => {
  const late = { madeAt: "2026-05-12T15:00:00.000Z" };
  const outcomes = async () => {
    await office.checkedReport(onDay("2026-05-12"));
    return (await office.checkedReport()).totals.outcomes;
  };
  const undone = await office.knock(rep, {}, late);
  const backup = await office.backUp();
  await gather();

  await rep.save("undoOutcome", undone);
  await office.knock(rep, { outcome: "interested" }, late);
  expect(await outcomes()).toMatchObject({ no_answer: 0, interested: 1 });
  await Promise.all([
    gather(),
    office.knock(rep, { outcome: "interested" }, late),
  ]);
  expect(await outcomes()).toMatchObject({ no_answer: 0, interested: 2 });

  await office.restore(backup);
  expect(await outcomes()).toMatchObject({ no_answer: 1, interested: 0 });
  await gather(gatherRepsTotals);
  expect(await outcomes()).toMatchObject({ no_answer: 1, interested: 0 });
});

test("a new time zone moves a knock to its day there, and leaves no backup", async () => {
  await office.knock(rep, {}, { madeAt: "2026-06-01T04:30:00.000Z" });
  const timeZone = "America/New_York";
  const started = await office.owner.call("changeTimeZone", { timeZone });
  await expect(office.knock(rep)).rejects.toMatchObject(refusal("paused"));

  expect(await office.finish(started)).toMatchObject({ state: "done" });
  expect(await office.workspace()).toMatchObject({ timeZone, pausedBy: null });
  expect((await office.checkedReport()).doorsByDay).toEqual({
    "2026-06-01": 1,
  });
  expect((await office.checkedReport(onDay("2026-05-31"))).reps).toEqual({});
  expect(await office.rows("backups")).toEqual([]);
});

test("a spreadsheet opens an export as UTF-8, and runs no formula from it", async () => {
  const note = '=HYPERLINK("http://example.com")\nsecond line, "quoted"';
  const contact = { name: "@Peña", phone: "+1 405 555 0101" };
  await office.knock(rep, { outcome: "interested", note, contact });

  expect(await exported("visits")).toMatch(/^\uFEFFVisit Id,.*\r\n/);
  expect(await lines("visits")).toEqual([
    expect.objectContaining({
      Time: expect.stringMatching(/^2026-06-10 10:0\d$/),
      Rep: "Sample rep",
      Address: DOOR.address,
      Longitude: "-97.516428",
      Name: "'@Peña",
      Phone: "'+1 405 555 0101",
      Notes: `'${note}`,
      Territory: "Sample territory",
    }),
  ]);
});

test("an appointment is exported as a deal, a contact and a calendar event", async () => {
  const { visitId } = await office.knock(rep, {
    outcome: "appointment",
    contact: { name: "Sample de la Cruz", phone: "+1 405 555 0101" },
    appointmentAt: "2026-06-12T19:30:00.000Z",
  });
  await office.knock(rep);

  expect(await lines("deals")).toMatchObject([
    { Stage: "appointment", Value: "", Appointment: "2026-06-12 14:30" },
  ]);
  expect(await lines("contacts")).toMatchObject([
    {
      "First Name": "Sample",
      "Last Name": "de la Cruz",
      Phone: "405 555 0101",
      "Address 1": "412 N Sample St",
      "Address 2": "Apt 2",
      City: "Moore",
      State: "OK",
      "Postal Code": "73160",
    },
  ]);
  expect((await exported("appointments")).split("\r\n")).toEqual(
    expect.arrayContaining([
      `UID:${visitId}@hailstep`,
      "DTSTART:20260612T193000Z",
      "SUMMARY:Sample Roofing: Sample de la Cruz",
      "LOCATION:412 N Sample St Apt 2\\, Moore\\, OK 73160",
    ]),
  );
  expect(JSON.parse(await exported("territories")).features).toMatchObject([
    {
      properties: { name: territory.name, reps: "Sample rep" },
      geometry: TOWN,
    },
  ]);
});

test("a long table is exported in parts, logged once, and backed up whole", async () => {
  const start = {
    ...DOOR,
    territoryId: null,
    territoryIds: [],
    createdBy: rep.id,
  };
  const createdAt = server.server.now().toISOString();
  await commitRows(office.target, async () =>
    range(501).map((n) =>
      insert("pins", newPin({ ...start, createdAt, id: `pin-${n}` })),
    ),
  );
  const part = (after) =>
    office.owner.call("exportRows", { what: "pins", after });
  const first = await part(null);
  const last = await part(first.next);

  expect(first).toMatchObject({ rows: 500, total: 501 });
  expect(last).toMatchObject({ rows: 1, next: null });
  // In another workspace it would lead to rows without a line in the log.
  const { owner } = await server.addCompany("Other Roofing", office.owner);
  await expect(
    owner.call("exportRows", { what: "pins", after: first.next }),
  ).rejects.toMatchObject(refusal("malformed"));
  await expect(part("0")).rejects.toMatchObject(refusal("malformed"));
  const rows = parse(first.text + last.text, { bom: true, columns: true });
  expect(new Set(rows.map((row) => row["Pin Id"])).size).toBe(501);
  expect(await office.deeds()).toEqual(["exported"]);
  expect((await office.backUp()).rows.pins).toBe(501);
});

test("our pins and territories import back unchanged", async () => {
  const contact = { name: '=Peña, "Pat"', phone: "+1 405 555 0101" };
  await office.knock(rep, { outcome: "interested", contact });
  const duplex = await office.knock(rep, {
    outcome: "appointment",
    door: { ...DOOR, lat: 35.467591234567 },
  });
  const won = { pinId: duplex.pinId, dealId: duplex.visitId, stage: "won" };
  await rep.save("moveDeal", won);
  const door = { lat: 35.41, lng: -97.59, address: null };
  await rep.save("markDoNotKnock", { pinId: randomUUID(), door });
  const typed = { ...door, lat: 35.42, address: "BLUE house by the creek" };
  await rep.save("dropPin", { ...typed, pinId: randomUUID() });
  const held = async ({ rows }) => [
    (await rows("territories")).map((t) =>
      pick(t, ["name", "colour", "polygon"]),
    ),
    (await rows("pins")).map((pin) => ({
      ...pick(pin, ["id", "lat", "lng", "address", "status"]),
      ...pick(pin, ["contact", "doNotKnock", "wasCustomer"]),
    })),
  ];
  const before = await held(office);

  for (const company of [await openOffice(server), office]) {
    for (const what of ["territories", "pins"]) {
      await importAs(company.owner, memoryFile(what, await exported(what)));
      await server.runJobs();
    }
    expect(await held(company)).toEqual(before);
  }
});
