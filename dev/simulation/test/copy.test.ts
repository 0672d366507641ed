import { districtTokens, remove, tableNames } from "@hailstep/domain";
import { boundsAround } from "@hailstep/geo";
import { fetchAhead } from "@hailstep/mobile/src/lib/sync/Ahead";
import { liveRows } from "@hailstep/mobile/src/lib/sync/LiveRows";
import { LIMITS, copySize, dropCopy, ownersIn, unsentIn } from "@hailstep/sync";
import { range } from "es-toolkit";
import { TOWN_TOKENS, anyRoof } from "../Town";
import { MINUTE, crew } from "./Crew";

let world, backend, db, time, dice, addPins, phoneOf;
beforeEach(() => {
  ({ world, backend, db, time, dice, addPins, phoneOf } = crew());
});

function addSignals(count, geometry = "{}") {
  for (const id of range(count).map(String)) {
    const bounds = boundsAround(anyRoof(dice), 0);
    db.put("stormSignals", { id, bounds, geometry }, districtTokens(bounds));
  }
}
const deletePin = (id) => db.write([remove("pins", db.view.get("pins", id))]);

async function reopenedOffline(device) {
  fetchAhead(device.replica, () => new Date(time.now()));
  await time.pass(5 * MINUTE);
  device.phone.setSignal("none");
  await device.restart();
  return device;
}

test("F9: within Android's limits, signals give way first and the queue stays whole", async () => {
  const pinIds = addPins(5000);
  addSignals(1500, "x".repeat(3000));
  await time.pass(5 * MINUTE);
  const rep = await reopenedOffline(await phoneOf("rep"));
  const { disk } = rep.phone;
  for (const id of pinIds.slice(0, 300)) {
    expect(
      await rep.log(id, "no_answer", { note: "n".repeat(900) }),
    ).toBeNull();
  }
  await rep.restart();
  expect(rep.unsent).toHaveLength(300);
  expect(await rep.rows("pins")).toHaveLength(5000);
  expect((await rep.rows("stormSignals")).length).toBeLessThan(1500);

  disk.capacity = 0;
  expect(await rep.log(pinIds[300], "interested")).toBe("storage_full");
  expect((await rep.row("pins", pinIds[300])).status).toBe("new");
  await rep.restart();
  expect(rep.unsent).toHaveLength(300);
});

test("F20: a start with no connection has the pins, territory and storms", async () => {
  const [pinId] = addPins(3);
  addSignals(2);
  const rep = await reopenedOffline(await phoneOf("rep"));
  expect(await rep.rows("pins")).toHaveLength(3);
  expect(await rep.rows("territories")).toHaveLength(1);
  expect(await rep.rows("stormSignals")).toHaveLength(2);
  expect(await rep.log(pinId, "interested")).toBeNull();
});

test("an admin of a small company has every pin offline without looking", async () => {
  addPins(30);
  db.put("cellTotals", { id: "9y69u", counts: { b_pins: 30 } }, ["w:all"]);
  const admin = await reopenedOffline(await phoneOf("admin"));
  expect(await admin.rows("pins")).toHaveLength(30);
});

test("an admin has the lately closed deals offline without opening the board", async () => {
  const [pinId] = addPins(1);
  const rep = await phoneOf("rep");
  await rep.log(pinId, "appointment");
  const [{ id: dealId }] = await rep.rows("deals");
  await rep.save("moveDeal", { pinId, dealId, stage: "won" });
  await time.pass(MINUTE);
  const admin = await reopenedOffline(await phoneOf("admin"));
  expect(await admin.rows("deals")).toMatchObject([{ stage: "won" }]);
});

test("no listener goes on holding the old rows of a first pull", async () => {
  addPins(300);
  await time.pass(10 * MINUTE);
  const admin = await phoneOf("admin");
  const page = jest.spyOn(db, "page");
  admin.replica.follow(["pins"], ["t:town"]);
  await time.pass(1000);
  const sizes = page.mock.calls.flatMap(([{ source }], call) =>
    source === "pins" ? page.mock.results[call].value.length : [],
  );
  expect([sizes[0], sizes.at(-1)]).toEqual([300, 0]);
});

test("a screen is never told that loading is over before it has the rows", async () => {
  addPins(300);
  await time.pass(10 * MINUTE);
  const { replica } = await phoneOf("admin");
  const source = { table: "pins", tokens: ["t:town"] };
  const live = liveRows(replica, source, (view) => view.all("pins"));
  const told = [];
  live.subscribe(() => told.push(live.get()));
  replica.follow([source.table], source.tokens);
  await time.pass(1000);
  expect(told.find(({ isLoading }) => !isLoading).rows).toHaveLength(300);
});

test("a phone that was away for months catches up, deletions included", async () => {
  const [gone] = addPins(10);
  const rep = await phoneOf("rep");
  rep.phone.kill();
  await time.pass(30 * 24 * 60 * MINUTE);
  deletePin(gone);
  addPins(1200);
  await time.pass(90 * 24 * 60 * MINUTE);

  await rep.restart();
  await time.pass(MINUTE);
  expect(await rep.rows("pins")).toHaveLength(1209);
  expect(await rep.row("pins", gone)).toBeUndefined();
  await rep.restart();
  await time.pass(MINUTE);
  expect(rep.link.documentsRead).toBe(0);
});

test("a commit that slips in behind a turned page is still found", async () => {
  const rep = await phoneOf("rep");
  addPins(LIMITS.pageSize + 1);
  await time.pass(1000);
  world.mostCommitLag = LIMITS.lookBackMs;
  range(5).forEach(() => addPins(1));
  await time.pass(10 * MINUTE);
  expect(await rep.rows("pins")).toHaveLength(LIMITS.pageSize + 6);
});

test("one document that makes no sense is left out, and the rest arrive", async () => {
  db.put("pins", { id: "odd" }, ["t:town"]);
  addPins(2);
  expect(await (await phoneOf("rep")).rows("pins")).toHaveLength(2);
});

test("setting the phone's clock back and forth stalls nothing", async () => {
  addPins(30);
  const admin = await phoneOf("admin");
  admin.replica.follow(["visits"], TOWN_TOKENS)();
  admin.phone.skew = -600 * MINUTE;
  await time.pass(MINUTE);
  admin.phone.skew = 600 * MINUTE;
  admin.replica.follow(["pins"], TOWN_TOKENS);
  await time.pass(MINUTE);
  expect(await admin.rows("pins")).toHaveLength(30);
});

test("a damaged shard is fetched again", async () => {
  addPins(20);
  await time.pass(5 * MINUTE);
  const rep = await phoneOf("rep");
  const { disk } = rep.phone;
  const [key, text] = [...disk.values].find(([, v]) => v.includes("Sample St"));
  disk.write(key, text.replace("{", "?"));
  await rep.restart();
  expect((await rep.rows("pins")).length).toBeLessThan(20);
  await time.pass(MINUTE);
  expect(await rep.rows("pins")).toHaveLength(20);
});

test("cells that an admin has left give way once the copy outgrows its bound", async () => {
  addPins(300);
  const admin = await phoneOf("admin", (phone) => {
    phone.limits = { ...LIMITS, stored: 100_000 };
  });
  for (const token of TOWN_TOKENS) {
    expect(await time.until(admin.replica.fetch(["pins"], [token]))).toBe(true);
    await time.pass(MINUTE);
  }
  expect(admin.phone.disk.used).toBeLessThan(110_000);
  expect((await admin.rows("pins")).length).toBeGreaterThan(50);
});

test("a workspace's new name or pause has no row read again", async () => {
  addPins(5);
  const rep = await phoneOf("rep");
  const before = rep.link.documentsRead;
  backend.workspace = {
    ...backend.workspace,
    name: "Renamed",
    pausedBy: "job",
  };
  addPins(1);
  await time.pass(5000);
  expect(rep.replica.standing.workspace.name).toBe("Renamed");
  expect(rep.link.documentsRead - before).toBe(1);
});

test("when the epoch rises, phones agree with the restored rows and keep their queues", async () => {
  const [pinId, otherId] = addPins(2);
  const backup = tableNames.map((table) => [table, db.rows(table)]);
  const rep = await phoneOf("rep");
  const colleague = await phoneOf("colleague");
  addPins(3);
  await rep.log(pinId, "appointment");
  await time.pass(MINUTE);

  backend.workspace = { ...backend.workspace, pausedBy: "restore" };
  await rep.log(otherId, "interested", { note: "Made during the restore" });
  await time.pass(10 * MINUTE);
  expect(rep.replica.status).toMatchObject({
    connection: "paused",
    unsent: [{ attempts: 0 }],
  });
  await rep.signal("none");
  backup.forEach(([table, rows]) => db.replace(table, rows));
  backend.workspace = { ...backend.workspace, pausedBy: null };
  backend.raiseEpoch();

  await rep.signal("good");
  for (const device of [rep, colleague]) {
    expect(await device.rows("pins")).toHaveLength(2);
    expect((await device.row("pins", pinId)).status).toBe("new");
    expect(await device.rows("deals")).toEqual([]);
    expect(await device.rows("visits")).toMatchObject([
      { note: "Made during the restore" },
    ]);
  }
});

test("only a confirmed end of the Membership wipes the copy, and never the queue", async () => {
  const [pinId] = addPins(2);
  const rep = await phoneOf("rep");
  backend.admits = () => false;
  db.commit([]);
  await time.pass(MINUTE);
  expect(await rep.rows("pins")).toHaveLength(2);

  await rep.signal("none");
  await rep.log(pinId, "no_answer");
  backend.amendMember("rep", { active: false });
  await rep.signal("good");
  expect(rep.replica.status.hasEnded).toBe(true);
  await rep.restart();
  expect(await rep.rows("pins")).toEqual([]);
  expect(rep.unsent).toMatchObject([{ attempts: 0 }]);
});

test("freeing a closed workspace's space keeps its unsent changes", async () => {
  const [pinId] = addPins(20);
  const rep = await phoneOf("rep");
  await rep.signal("none");
  await rep.log(pinId, "no_answer");
  rep.phone.kill();

  const store = rep.phone.disk.store(async (step) => step());
  const [owner] = await ownersIn(store);
  expect(await copySize(store, owner, 1)).toBeGreaterThan(10_000);
  await dropCopy(store, owner);
  expect(rep.phone.disk.used).toBeLessThan(2000);
  expect(await unsentIn(store, owner)).toMatchObject([{ payload: { pinId } }]);
});
