import { housePinId } from "@hailstep/domain";
import { openFile, sendImport } from "@hailstep/file-formats";
import { pick } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { importAs } from "../../../../../dev/imports/ImportAs";
import { memoryFile } from "../../../../../dev/imports/MemoryFile";
import { HOUSES, STREET, bookCsv, importScene } from "./Scene";

const scene = importScene();
const list = (...rows) =>
  ["Address,Name,Phone,Status,Notes,Lat,Lng", ...rows].join("\n");
const drop = (house) =>
  scene.admin.save("dropPin", { ...house, pinId: housePinId(house) });
const knock = (door, more = {}) =>
  scene.admin.save("logOutcome", {
    pinId: housePinId(door),
    visitId: randomUUID(),
    door,
    outcome: "not_interested",
    ...more,
  });

beforeEach(() =>
  scene.importText(
    bookCsv([
      ...HOUSES,
      {
        address: "101 South Elm Street, Enid, OK 73701",
        lat: 36.39,
        lng: -97.88,
      },
    ]),
  ),
);

test("rows become pins, placed from the address book where they have no coordinates", async () => {
  const record = await scene.importText(
    list(
      "102 N. Elm Enid,Pat Example,405-555-0100,Sold,New roof in 2019",
      "103 Elm Apt 2,Lee Example",
      "7 Farm Rd,Sam Example,,Interested,,36.5123456,-97.5",
      "101 Elm,North or south",
      '"104 N Elm St, Tulsa, OK",Another town',
      "105 N Elm Ave,Another street",
    ),
  );
  expect(await scene.pins()).toMatchObject([
    {
      ...HOUSES[1],
      id: housePinId(HOUSES[1]),
      status: "customer",
      wasCustomer: true,
      contact: { name: "Pat Example", phone: "405-555-0100" },
      lead: { note: "New roof in 2019" },
    },
    {
      lat: HOUSES[2].lat,
      address: "103 North Elm Street Apt 2, Enid, OK 73701",
    },
    { address: "7 Farm Rd", lat: 36.5123456, status: "interested" },
  ]);
  expect(record.unplaced.map(({ line }) => line)).toEqual([5, 6, 7]);
});

test("a row is placed by hand once, and goes when the import is taken back", async () => {
  const { id: importId, unplaced } = await scene.importText(
    list("PO Box 4,Pat Example"),
  );
  const place = { lat: 36.41, lng: -97.87 };
  const placing = { importId, part: unplaced[0].part, line: 2, place };
  await scene.admin.call("placeLead", placing);
  await scene.admin.call("placeLead", placing);
  expect(await scene.pins()).toMatchObject([
    { ...place, contact: { name: "Pat Example" } },
  ]);
  expect(await scene.record(importId)).toMatchObject({
    counts: { added: 1, unplaced: 0 },
    unplaced: [],
  });

  await scene.takeBack({ id: importId });
  expect(await scene.pins()).toEqual([]);
});

test("importing twice doubles nothing and overwrites no field work", async () => {
  const file = list(
    "102 N Elm St,Pat Example,,Interested",
    "7 Farm Rd,Sam,,,,36.5,-97.5",
    "102 North Elm,Pat Again",
  );
  expect((await scene.importText(file)).skipped).toEqual([
    { line: 4, reason: "repeat" },
  ]);
  await knock(HOUSES[1], { contact: { name: "The new owner", phone: "" } });
  const worked = await scene.pins();

  expect((await scene.importText(file)).counts).toMatchObject({
    added: 0,
    filled: 0,
    skipped: 3,
  });
  expect(await scene.pins()).toEqual(worked);
});

test("a list fills the blanks of a long-pressed pin, and taking it back clears them", async () => {
  await scene.admin.save("dropPin", {
    ...HOUSES[1],
    address: "102 N Elm St",
    lng: -97.8801,
    pinId: randomUUID(),
  });
  await knock(HOUSES[2]);
  const record = await scene.importText(
    list(
      "102 Elm,Pat,,Customer",
      "103 Elm,Lee,,Interested",
      "104 Elm,Sam",
      "105 Elm,Dana",
    ),
  );
  await knock(HOUSES[3]);
  const told = async () =>
    (await scene.pins()).map(
      ({ status, contact }) => `${status} ${contact?.name ?? "-"}`,
    );
  expect(await told()).toEqual([
    "customer Pat",
    "not_interested Lee",
    "not_interested Sam",
    "new Dana",
  ]);

  expect((await scene.takeBack(record)).counts).toMatchObject({
    added: 2,
    filled: 2,
    kept: 1,
  });
  expect(await told()).toEqual([
    "new -",
    "not_interested -",
    "not_interested Sam",
  ]);
});

test("a do-not-knock list marks its doors and takes them off routes, until taken back", async () => {
  const stops = HOUSES.slice(1, 4).map((house) => ({
    ...house,
    id: housePinId(house),
  }));
  for (const house of HOUSES.slice(1, 4)) await drop(house);
  const start = { lat: 36.4, lng: -97.88 };
  await scene.admin.save("createRoute", {
    routeId: randomUUID(),
    name: "Elm",
    assigneeId: scene.admin.id,
    start,
    stops,
  });
  await scene.admin.save("markDoNotKnock", {
    pinId: housePinId(HOUSES[5]),
    door: HOUSES[5],
  });

  const record = await scene.importText(
    list("102 Elm,,,,Registry", "105 Elm", "106 Elm"),
    { kind: "doNotKnock" },
  );
  const marked = async () =>
    (await scene.pins()).map(({ doNotKnock }) => doNotKnock);
  expect(await marked()).toEqual([true, false, false, true, true]);
  expect(await scene.company.row("doNotKnockMarks", stops[0].id)).toMatchObject(
    { note: "Registry" },
  );
  expect(await scene.company.rows("routes")).toMatchObject([
    { stops: [stops[1].id, stops[2].id] },
  ]);

  await scene.takeBack(record);
  expect(await marked()).toEqual([false, false, false, true]);
});

test("a do-not-knock row of bare coordinates marks the pin on that roof", async () => {
  await drop(HOUSES[0]);
  await scene.importText("Lat,Lng\n36.40003,-97.88", { kind: "doNotKnock" });
  expect(await scene.pins()).toMatchObject([
    { ...HOUSES[0], doNotKnock: true },
  ]);
});

test("an import whose reply was lost goes on from where it stopped", async () => {
  const rows = Array.from({ length: 230 }, (_, index) =>
    index % 10 ? "Nowhere" : `${index} Farm Rd,Pat,,,,${36 + index / 1e3},-97`,
  );
  const file = memoryFile("leads.csv", list(...rows));
  const lossy = async (name, input) => {
    const reply = await scene.admin.call(name, input);
    if (name === "sendImportPart") throw new Error("No signal");
    return reply;
  };
  await expect(importAs({ call: lossy }, file)).rejects.toThrow("No signal");
  const [broken] = (await scene.admin.call("listImports")).imports;
  expect(broken).toMatchObject({ state: "sending", counts: { added: 20 } });

  await sendImport(
    scene.admin.call,
    { ...broken, parts: 0 },
    await openFile(file),
  );
  expect(await scene.record(broken.id)).toMatchObject({
    state: "done",
    counts: { added: 23, skipped: 207 },
  });
  expect(await scene.pins()).toHaveLength(23);
});

test("exported pins and territories import back unchanged", async () => {
  await scene.company.addTerritory(STREET);
  await scene.importText(
    list('102 Elm,=Pat,+1 405 555 0100,Sold,"- 12 shingles\nDog"'),
  );
  await scene.admin.save("markDoNotKnock", {
    pinId: housePinId(HOUSES[2]),
    door: HOUSES[2],
  });
  for (const [lat, address] of [
    [36.41234567891, "9 Duplex Dr"],
    [36.41238, "9 Duplex Dr"],
    [36.42, null],
  ]) {
    await scene.admin.save("dropPin", {
      pinId: randomUUID(),
      lat,
      lng: -97.8,
      address,
    });
  }
  const exported = async (what) =>
    (await scene.admin.call("exportRows", { what, after: null })).text;
  const files = [await exported("territories"), await exported("pins")];
  const held = async () => [
    (await scene.company.rows("territories")).map((row) =>
      pick(row, ["name", "colour", "polygon"]),
    ),
    (await scene.pins()).map((pin) => ({
      ...pick(pin, [
        "id",
        "lat",
        "lng",
        "address",
        "status",
        "contact",
        "doNotKnock",
        "wasCustomer",
      ]),
      note: pin.lead?.note ?? "",
    })),
  ];
  const before = await held();

  for (scene.company of [scene.company, await scene.server.addCompany()]) {
    scene.admin = scene.company.owner;
    for (const file of files) await scene.importText(file);
    expect(await held()).toEqual(before);
  }
});
