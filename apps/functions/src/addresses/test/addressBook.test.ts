import { housePinId } from "@hailstep/domain";
import { cellOf } from "@hailstep/geo";
import { randomUUID } from "node:crypto";
import { importAs } from "../../../../../dev/imports/ImportAs";
import { memoryFile } from "../../../../../dev/imports/MemoryFile";
import { box, refusal } from "../../../test/TestServer";
import { workspaceRef } from "../../core";
import { jobRef } from "../../jobs";
import { HOUSES, STREET, bookCsv, importScene } from "./Scene";

const scene = importScene();
const BOOK = bookCsv(HOUSES);

async function pinEveryHouse(area = STREET) {
  const { id } = await scene.admin.call("pinHouses", {
    importId: randomUUID(),
    area,
    name: "",
  });
  await scene.server.runJobs();
  return scene.record(id);
}

test("a county's houses are tidied and packed, and make no pins", async () => {
  const shouted = HOUSES.map((house) => ({
    ...house,
    address: house.address.toUpperCase(),
  }));
  expect(
    await scene.importText(`${bookCsv([...shouted, HOUSES[0]])}\n9 Oak St,,`),
  ).toMatchObject({
    state: "done",
    counts: { added: 10, skipped: 2 },
    skipped: [
      { line: 13, reason: "no_coordinates" },
      { line: 12, reason: "repeat" },
    ],
  });
  expect(await scene.book()).toEqual(HOUSES);
  expect(await scene.company.rows("addressCells")).toHaveLength(1);
  expect(await scene.company.rows("importPieces")).toEqual([]);
  expect(await scene.pins()).toEqual([]);
});

test("a second file adds only its new houses, and taking it back leaves the first", async () => {
  await scene.importText(bookCsv(HOUSES.slice(0, 6)));
  const respelled = HOUSES.map((house, index) => ({
    ...house,
    address: `${101 + index} N Elm St`,
    lng: -97.88005,
  }));
  const second = await scene.importText(bookCsv(respelled));
  expect(second.counts).toMatchObject({ added: 4, skipped: 6 });
  expect(await scene.takeBack(second)).toMatchObject({ state: "takenBack" });
  expect(await scene.book()).toEqual(HOUSES.slice(0, 6));
});

test("a packing step that runs twice adds its houses once", async () => {
  const importId = await importAs(scene.admin, memoryFile("county", BOOK));
  const [stored] = await scene.company.rows("imports");
  const queued = await jobRef(scene.server.db, stored.jobId).get();
  await scene.server.runJobs();
  await workspaceRef(scene.server.db, scene.company.id)
    .collection("imports")
    .doc(importId)
    .update({ state: "working" });
  await queued.ref.set(queued.data());
  await scene.server.runJobs();
  expect(await scene.record(importId)).toMatchObject({
    state: "done",
    counts: { added: 10 },
  });
  expect(await scene.book()).toEqual(HOUSES);
});

test("an address file waits for another, and taken back meanwhile leaves nothing", async () => {
  const first = await importAs(scene.admin, memoryFile("county", BOOK));
  await expect(
    importAs(scene.admin, memoryFile("county", BOOK)),
  ).rejects.toMatchObject(refusal("import_busy"));
  const { imports } = await scene.admin.call("listImports");
  await scene.takeBack({ id: first });
  await scene.takeBack(imports.find(({ state }) => state === "sending"));
  expect(await scene.book()).toEqual([]);
  expect(await scene.company.rows("importPieces")).toEqual([]);
});

test("only an admin imports, and not during a restore", async () => {
  const rep = await scene.company.addMember();
  await expect(importAs(rep, memoryFile("county", BOOK))).rejects.toMatchObject(
    refusal("admins_only"),
  );
  const importId = await importAs(scene.admin, memoryFile("county", BOOK));
  await workspaceRef(scene.server.db, scene.company.id).update({
    pausedBy: "restore",
  });
  await expect(pinEveryHouse()).rejects.toMatchObject(refusal("paused"));
  await scene.server.runJobs();
  expect(await scene.record(importId)).toMatchObject({ state: "stopped" });
  expect(await scene.book()).toEqual([]);
});

test("Pin every house counts first, passes over pinned roofs and doubles nothing", async () => {
  await scene.importText(BOOK);
  const territory = await scene.company.addTerritory(STREET);
  await scene.admin.save("dropPin", {
    ...HOUSES[0],
    lng: -97.88004,
    address: null,
    pinId: randomUUID(),
  });
  const half = box(36.399, -97.881, 36.4008, -97.879);
  expect(await scene.admin.call("countHouses", { area: half })).toEqual({
    houses: 5,
    unpinned: 4,
  });

  expect((await pinEveryHouse(half)).counts.added).toBe(4);
  expect((await pinEveryHouse()).counts.added).toBe(5);
  expect(await pinEveryHouse()).toMatchObject({
    state: "done",
    counts: { added: 0 },
  });
  expect((await scene.pins()).slice(1)).toMatchObject(
    HOUSES.slice(1).map((house) => ({ ...house, territoryId: territory.id })),
  );
});

test("two offline reps who tapped one house share the pin that was made meanwhile", async () => {
  await scene.importText(BOOK);
  const reps = [
    await scene.company.addMember(),
    await scene.company.addMember(),
  ];
  const [door] = await scene.book();
  const pinned = await pinEveryHouse();
  for (const rep of reps) {
    await rep.save("logOutcome", {
      pinId: housePinId(door),
      visitId: randomUUID(),
      door,
      outcome: "no_answer",
    });
  }
  expect(await scene.pins()).toHaveLength(10);

  expect((await scene.takeBack(pinned)).counts.kept).toBe(1);
  expect(await scene.pins()).toMatchObject([{ ...door, knocks: [{}, {}] }]);
});

test("a search tells anyone where houses are, and only an admin where pins are", async () => {
  await scene.importText(BOOK);
  await scene.importText(
    "Address,Name,Phone\n103 N Elm,Pat Example,(405) 555-0100",
  );
  const [{ block }] = await scene.company.rows("addressCells");
  const cells = [cellOf(HOUSES[2])];
  const rep = await scene.company.addMember();
  expect(await rep.call("searchDoors", { text: "103 n elm enid" })).toEqual({
    blocks: [block],
    cells: [],
  });
  for (const text of ["103 n elm", "pat ex", "405.555.0100"]) {
    expect(await scene.admin.call("searchDoors", { text })).toMatchObject({
      cells,
    });
  }
  expect(await scene.admin.call("searchDoors", { text: "999 elm" })).toEqual({
    blocks: [],
    cells: [],
  });
});

test("a search finds a pin whose house number is on forty other streets", async () => {
  const others = Array.from(
    { length: 40 },
    (_, n) => `103 Alder${n} St,${36 + n / 1000},-97`,
  );
  await scene.importText(
    ["Address,Lat,Lng", ...others, "103 Yew Street,36.5,-97"].join("\n"),
    { kind: "leads" },
  );
  expect(await scene.pins()).toHaveLength(41);
  expect(
    await scene.admin.call("searchDoors", { text: "103 yew st" }),
  ).toMatchObject({
    cells: [cellOf({ lat: 36.5, lng: -97 })],
  });
});

test("an address whose number and ZIP make ten digits is not searched for as a phone", async () => {
  const text = "10300 Yew St, Enid, OK 73701";
  await scene.importText(`Address,Lat,Lng\n"${text}",36.5,-97`, {
    kind: "leads",
  });
  expect(await scene.admin.call("searchDoors", { text })).toMatchObject({
    cells: [cellOf({ lat: 36.5, lng: -97 })],
  });
});

test("boundaries become territories once, and those with reps outlast a take-back", async () => {
  const bowTie = {
    type: "Polygon",
    coordinates: [
      [
        [-97, 36],
        [-96.9, 36.1],
        [-96.9, 36],
        [-97, 36.1],
        [-97, 36],
      ],
    ],
  };
  const features = Object.entries({
    Elm: STREET,
    Tangled: bowTie,
    Flat: box(36, -97, 36, -96),
  }).map(([name, geometry]) => ({
    type: "Feature",
    properties: { name },
    geometry,
  }));
  await scene.admin.save("dropPin", { ...HOUSES[0], pinId: randomUUID() });
  const first = await scene.importText(JSON.stringify({ features }));
  expect(first).toMatchObject({
    counts: { added: 2 },
    skipped: [{ line: 3, reason: "bad_outline" }],
  });
  expect(
    (await scene.importText(JSON.stringify({ features }))).counts.added,
  ).toBe(0);

  const [{ territoryId: id }] = await scene.pins();
  const repIds = [(await scene.company.addMember()).id];
  await scene.admin.call("saveTerritories", {
    territories: [{ id, name: "Elm", repIds }],
  });
  expect((await scene.takeBack(first)).counts.kept).toBe(1);
  expect(await scene.company.rows("territories")).toMatchObject([
    { id, polygon: JSON.stringify(STREET) },
  ]);
});
