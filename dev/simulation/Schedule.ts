import { LIMITS } from "@hailstep/sync";
import { uniq } from "es-toolkit";
import { times } from "es-toolkit/compat";
import {
  CALM_MS,
  auditChanges,
  auditPhone,
  auditRefusals,
  drain,
} from "./Audit";
import { FAULTS } from "./Faults";
import { Phone } from "./Phone";
import { TERRITORIES, USERS } from "./Scene";
import type { Scene } from "./Scene";
import { anyHalfOfTown } from "./Town";
import { WORK } from "./Work";
import { World } from "./World";

export const STEPS = 50;
const PHONES = 3;
const DECK = [...WORK, ...FAULTS].flatMap(([step, n]) => times(n, () => step));
const PAUSES_MS = [5, 100, 3000, 3000, 20_000, 150_000];

/** A safeguard to take out, to show that the simulation would notice. */
export type Sabotage = "receipts" | "look-back";

function setScene(seed: number, sabotage?: Sabotage): [Scene, Phone[]] {
  const world = new World(seed);
  const { backend, dice } = world;
  world.mostCommitLag = LIMITS.lookBackMs;
  backend.checksReceipts = sabotage !== "receipts";
  USERS.forEach((id) => backend.addMember(id, id === "admin" ? id : "rep"));
  for (const id of TERRITORIES) {
    backend.drawTerritory(id, anyHalfOfTown(dice));
    USERS.forEach((userId) => dice.chance(0.6) && backend.assign(userId, id));
  }

  const phones = times(PHONES, () => new Phone(world));
  for (const phone of phones) {
    // Small enough that pages turn and shards leave within one schedule.
    const tight = {
      pageSize: 2 + dice.below(8),
      stored: dice.below(15_000),
      inMemory: dice.below(30_000),
    };
    phone.limits = {
      ...(dice.chance(1 / PHONES) ? tight : LIMITS),
      lookBackMs: sabotage === "look-back" ? 0 : LIMITS.lookBackMs,
    };
    phone.setSignal(dice.chance(0.5) ? "patchy" : "good");
  }
  return [{ world, saved: [], discarded: new Set(), backup: null }, phones];
}

/** Runs one seeded schedule of work and faults. It throws what went wrong. */
export async function runSchedule(
  seed: number,
  sabotage?: Sabotage,
): Promise<{ saved: number }> {
  const [scene, phones] = setScene(seed, sabotage);
  const { time, dice } = scene.world;
  const lastUsers = new Map(phones.map((p, index) => [p, USERS[index] ?? ""]));
  const userOf = (phone: Phone): string => {
    if (phone.run) lastUsers.set(phone, phone.run.userId);
    return lastUsers.get(phone) ?? "";
  };

  for (let step = 0; step < STEPS; step++) {
    for (const phone of phones) {
      const userId = userOf(phone);
      if (!phone.run && dice.chance(0.6)) void phone.launch(userId);
    }
    await time.pass(dice.below(dice.pick(PAUSES_MS) ?? 0));
    const phone = dice.pick(phones);
    if (phone) void dice.pick(DECK)?.(scene, phone);
  }

  for (const phone of phones) {
    phone.diesAt = null;
    phone.setSignal("good");
  }
  await time.pass(CALM_MS);
  // Whoever has signed out comes back for their queue. The others never restart.
  for (const phone of phones) {
    const landed = new Set(scene.world.backend.applied.map(({ id }) => id));
    const owed = scene.saved.filter(
      (one) => one.phone === phone && !landed.has(one.id),
    );
    for (const userId of uniq([userOf(phone), ...owed.map((s) => s.userId)])) {
      const running = phone.run?.userId === userId && phone.run.replica;
      await drain(scene, running || (await time.until(phone.launch(userId))));
    }
  }
  auditChanges(scene);
  auditRefusals(scene);
  for (const phone of phones) await auditPhone(scene, phone);
  return { saved: scene.saved.length };
}
