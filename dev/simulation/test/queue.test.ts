import { changesByName } from "@hailstep/domain";
import { hasFailed } from "@hailstep/sync";
import { range } from "es-toolkit";
import { anyRoof } from "../Town";
import { MINUTE, crew } from "./Crew";

let backend, db, time, dice, phoneOf, rep, pinId, otherId;
beforeEach(async () => {
  const made = crew();
  ({ backend, db, time, dice, phoneOf } = made);
  [pinId, otherId] = made.addPins(2);
  rep = await phoneOf("rep");
});

const aPin = () => ({ pinId: dice.newId(), ...anyRoof(dice), address: null });
const idsOf = (changes) => changes.map(({ id }) => id);

async function queuePins(count) {
  await rep.signal("none");
  for (const pin of range(count).map(aPin)) await rep.save("dropPin", pin);
  return idsOf(rep.unsent);
}

test("F1: an appointment whose reply is lost lands once, with no conflict", async () => {
  rep.link.losesReplies = true;
  await rep.log(pinId, "appointment");
  await time.pass(2 * MINUTE);
  expect(rep.link.requests.flat().length).toBeGreaterThan(1);
  expect(rep.unsent).toHaveLength(1);
  expect((await rep.row("pins", pinId)).knocks).toHaveLength(1);

  rep.link.losesReplies = false;
  await time.pass(2 * MINUTE);
  expect(rep.replica.status).toMatchObject({ unsent: [], notices: [] });
  expect(db.rows("visits")).toHaveLength(1);
  expect(db.rows("deals")).toHaveLength(1);
  expect(db.view.get("pins", pinId).version).toBe(1);
});

test("F2: five refusals fail a change, which a restart keeps and Retry delivers", async () => {
  backend.objectTo = ({ payload }) => (payload.note ? "not_yours" : null);
  await rep.signal("none");
  await rep.log(pinId, "interested", { note: "Ask for Sam" });
  await rep.log(pinId, "appointment");
  await rep.log(otherId, "no_answer");
  await time.pass(60 * MINUTE);
  expect(rep.unsent.map(({ attempts }) => attempts)).toEqual([0, 0, 0]);

  await rep.signal("good", 5 * MINUTE);
  await rep.restart();
  expect(rep.unsent.map(hasFailed)).toEqual([true, false]);
  expect(rep.unsent).toMatchObject([
    { attempts: 5, reason: "not_yours", payload: { note: "Ask for Sam" } },
    { attempts: 0 },
  ]);
  expect(db.rows("visits")).toMatchObject([{ pinId: otherId }]);

  backend.objectTo = () => null;
  await time.until(rep.replica.retry());
  expect(rep.unsent).toEqual([]);
  expect(db.view.get("pins", pinId).status).toBe("appointment");
});

test("only a refused change can be discarded, and that frees those behind it", async () => {
  backend.objectTo = ({ payload }) => (payload.note ? "not_yours" : null);
  await rep.log(pinId, "interested", { note: "Wrong house" });
  await rep.log(pinId, "no_answer");
  await time.pass(5 * MINUTE);
  const [refused, waiting] = idsOf(rep.unsent);
  await time.until(rep.replica.discard(waiting));
  await time.until(rep.replica.discard(refused));
  await time.pass(MINUTE);
  expect(await rep.rows("visits")).toMatchObject([{ outcome: "no_answer" }]);
  expect(idsOf(backend.applied)).toEqual([waiting]);
});

test("deleting a photo that never reached the server troubles nobody", async () => {
  await rep.save("removePhoto", { pinId, photoId: dice.newId() });
  await time.pass(MINUTE);
  expect(backend.refusals).toMatchObject([{ reason: "not_found" }]);
  expect(rep.replica.status).toMatchObject({ unsent: [], notices: [] });
  expect(rep.queueKeys()).toEqual([]);
});

test("F3: three wake-ups at once send 1,000 changes once each, in order", async () => {
  const queued = await queuePins(1000);
  const { replica, link } = rep;
  await time.until(replica.wake());
  link.requests.length = 0;
  rep.phone.setSignal("good");
  await time.until(
    Promise.all([replica.wake(), replica.wake(), replica.retry()]),
  );
  expect(idsOf(link.requests.flat())).toEqual(queued);
  expect(idsOf(backend.applied)).toEqual(queued);
});

test("F4: killed before it records the 20th of 50, the app ends with all 50", async () => {
  const queued = await queuePins(50);
  let recorded = 0;
  rep.phone.diesAt = () => backend.applied.length > 0 && ++recorded === 20;
  await rep.signal("good");
  expect(rep.phone.run).toBeNull();

  await rep.restart();
  await time.pass(MINUTE);
  expect(idsOf(backend.applied)).toEqual(queued);
  expect(rep.queueKeys()).toEqual([]);
  await rep.restart();
  await time.pass(MINUTE);
  expect(rep.link.requests.flat()).toEqual([]);
});

test("F5: a request that never answers times out, and the queue then drains", async () => {
  rep.phone.setSignal("silent");
  await rep.log(pinId, "no_answer");
  const counts = new Set();
  const stop = rep.replica.watch(() => counts.add(rep.unsent.length));
  await time.pass(10 * MINUTE);
  stop();
  expect([...counts]).toEqual([1]);
  expect(rep.replica.status).toMatchObject({
    connection: "offline",
    unsent: [{ attempts: 0 }],
  });

  await rep.signal("good");
  expect(rep.replica.status).toMatchObject({
    connection: "online",
    unsent: [],
  });
  expect(db.rows("visits")).toHaveLength(1);
});

test("F6: the server's status stands, both notes stay, and the rep is told", async () => {
  await rep.signal("none");
  await rep.log(pinId, "no_answer", { note: "Dog in the yard" });
  const colleague = await phoneOf("colleague");
  await colleague.log(pinId, "interested", { note: "Wants a quote" });
  await time.pass(MINUTE);
  await rep.signal("good");
  await rep.restart();

  expect((await rep.row("pins", pinId)).status).toBe("interested");
  expect((await rep.rows("visits")).map(({ note }) => note).sort()).toEqual([
    "Dog in the yard",
    "Wants a quote",
  ]);
  const { notices } = rep.replica.status;
  expect(notices).toMatchObject([
    { receipt: { notices: ["status_conflict"] } },
  ]);
  await time.until(rep.replica.dismiss(notices[0].id));
  await time.pass(MINUTE);
  expect(rep.queueKeys()).toEqual([]);
});

test("F7: Save tapped three times makes one Visit and one Deal", async () => {
  const payload = { pinId, visitId: dice.newId(), outcome: "appointment" };
  const taps = range(3).map(() => rep.replica.save("logOutcome", payload));
  await time.until(Promise.all(taps));
  await time.pass(MINUTE);
  expect(rep.link.requests.flat()).toHaveLength(1);
  expect(db.rows("visits")).toHaveLength(1);
  expect(db.rows("deals")).toHaveLength(1);
});

test("F8: while the server hangs, saves finish at once and survive a kill", async () => {
  rep.phone.setSignal("silent");
  const start = time.now();
  const pin = aPin();
  await rep.save("dropPin", pin);
  await rep.log(pin.pinId, "interested");
  expect(time.now() - start).toBeLessThan(50);

  await rep.restart();
  expect(rep.unsent).toHaveLength(2);
  expect((await rep.row("pins", pin.pinId)).status).toBe("interested");
});

test("F10: another user of the phone sees and sends none of the first's work", async () => {
  await queuePins(3);
  backend.assign("colleague", "town", false);
  await rep.restart("colleague");
  await rep.signal("good");
  expect(await rep.rows("pins")).toEqual([]);
  expect(rep.unsent).toEqual([]);
  expect(backend.applied).toEqual([]);

  await rep.restart("rep");
  await time.pass(MINUTE);
  const dropped = db.rows("pins").filter((pin) => pin.createdBy === "rep");
  expect(dropped).toHaveLength(3);
});

test("a change in a format that the server does not know is kept", async () => {
  await rep.signal("none");
  await rep.log(pinId, "no_answer", { note: "From a later release" });
  await rep.log(otherId, "no_answer");
  const [key] = rep.queueKeys();
  const { disk } = rep.phone;
  disk.write(key, disk.read(key).replace('"format":1', '"format":2'));
  await rep.restart();
  await rep.signal("good", 5 * MINUTE);
  expect(rep.unsent).toMatchObject([
    { reason: "unknown_format", payload: { note: "From a later release" } },
  ]);
  expect(db.rows("visits")).toHaveLength(1);
});

test("a stored change that cannot be read is listed, and left as it is", async () => {
  await queuePins(2);
  const [key] = rep.queueKeys();
  rep.phone.disk.write(key, '{"note":"half a rec');
  await rep.restart();
  await rep.signal("good");
  await time.until(rep.replica.retry());
  expect(rep.unsent).toMatchObject([{ reason: "unreadable" }]);
  expect(rep.phone.disk.read(key)).toBe('{"note":"half a rec');
  expect(backend.applied).toHaveLength(1);
});

test("a change that crashes the whole call fails alone", async () => {
  const queued = await queuePins(30);
  const push = backend.push.bind(backend);
  backend.push = (userId, changes) =>
    idsOf(changes).includes(queued[7])
      ? { failure: "server_error" }
      : push(userId, changes);
  await rep.signal("good", 20 * MINUTE);
  expect(rep.unsent).toMatchObject([{ id: queued[7], attempts: 5 }]);
});

test("a saved outcome never flickers back, however the signal comes and goes", async () => {
  const seen = [];
  rep.replica.subscribe("pins", (changed) => {
    if (changed.has(pinId)) seen.push(changed.get(pinId).knocks.length);
  });
  rep.phone.setSignal("patchy");
  for (const turn of range(40)) {
    await rep.log(pinId, turn % 2 ? "no_answer" : "interested");
    await rep.signal(dice.pick(["patchy", "none"]), dice.below(MINUTE));
  }
  await rep.signal("good", 10 * MINUTE);
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(seen.at(-1)).toBe(40);
  expect(rep.queueKeys()).toEqual([]);
});

test("a rule that throws on the phone keeps neither the app nor the queue from going on", async () => {
  await rep.signal("none");
  await rep.log(pinId, "no_answer");
  const rule = jest.spyOn(changesByName.get("logOutcome"), "apply");
  rule.mockImplementation(() => {
    throw new Error("A fault in the rule");
  });
  await rep.restart();
  expect(await rep.save("dropPin", aPin())).toBeNull();

  rule.mockRestore();
  await rep.signal("good");
  expect(backend.applied).toHaveLength(2);
});
