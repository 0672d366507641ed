import {
  OPEN_TOKEN,
  anyTable,
  isAdmin,
  monthToken,
  tableNames,
} from "@hailstep/domain";
import type { TableName } from "@hailstep/domain";
import { doorTables } from "@hailstep/mobile/src/lib/sync/Following";
import type { AppReplica, AppView } from "@hailstep/mobile/src/lib/sync/Model";
import { Holdups, hasFailed, isNeedless } from "@hailstep/sync";
import type { Row } from "@hailstep/sync";
import { isEqual, sortBy } from "es-toolkit";
import type { Phone } from "./Phone";
import type { Scene } from "./Scene";
import { TOWN_TOKENS } from "./Town";

/** Long enough for every back-off, time-out and second reading to run out. */
export const CALM_MS = 600_000;

/** Lets a queue drain. What the server keeps refusing, its author discards. */
export async function drain(scene: Scene, replica: AppReplica): Promise<void> {
  const { time, backend } = scene.world;
  for (;;) {
    await time.pass(CALM_MS);
    const failed = replica.status.unsent.filter(hasFailed);
    if (failed.length === 0) break;
    for (const { id, name, reason } of failed) {
      // A stray repeat can land a change after it has failed. Retry finds out.
      await time.until(replica.retry(id));
      if (!replica.status.unsent.some((change) => change.id === id)) continue;
      if (backend.applied.some((change) => change.id === id)) {
        throw new Error(`${name} landed, and was then refused as ${reason}`);
      }
      scene.discarded.add(id);
      await time.until(replica.discard(id));
    }
  }
  if (replica.status.unsent.length > 0) throw new Error("A queue is stuck");
}

export function auditChanges({ world, saved, discarded }: Scene): void {
  const applied = world.backend.applied.map(({ id }) => id);
  const once = new Set(applied);
  if (once.size < applied.length) throw new Error("A change was applied twice");
  const needless = world.backend.refusals
    .filter(({ change, reason }) => isNeedless(change.rule, reason))
    .map(({ change }) => change.id);
  const ended = new Set([...once, ...discarded, ...needless]);
  const lost = saved.find(({ id }) => !ended.has(id));
  if (lost) throw new Error(`A change that ${lost.userId} saved was lost`);
}

/** These phones forge nothing, so only what follows a refused change may seem to. */
export function auditRefusals({ world }: Scene): void {
  const refused = new Holdups();
  for (const { change, reason } of world.backend.refusals) {
    const isExcused =
      refused.holds(change.dependencies) || isNeedless(change.rule, reason);
    if (!isExcused && ["not_found", "version_unknown"].includes(reason)) {
      throw new Error(`An honest ${change.name} was refused as ${reason}`);
    }
    refused.add(change.dependencies);
  }
}

/** Checks that a phone shows exactly what its user may see. */
export async function auditPhone(
  { world }: Scene,
  phone: Phone,
): Promise<void> {
  const { time, backend } = world;
  const { replica, userId = "" } = phone.run ?? {};
  const member = backend.members.get(userId);
  if (!replica || !member) throw new Error("A phone is not running");

  const compare = async (table: TableName, token?: string): Promise<void> => {
    const { scopes } = anyTable(table);
    const picked = (rows: readonly Row[]): Row[] =>
      sortBy(rows, ["id"]).filter((r) => !token || scopes(r).includes(token));
    const read = (view: AppView): readonly Row[] => view.all(table);
    const due = backend.db
      .rows(table)
      .filter((r) => scopes(r).some((t) => backend.admits(userId, table, [t])));
    // A damaged shard is noticed only once it is read, and is then fetched again.
    while (
      !isEqual(picked(await time.until(replica.read(read))), picked(due))
    ) {
      if (!replica.status.isCatchingUp) {
        throw new Error(`The ${table} of ${userId} differ from the server's`);
      }
      await time.pass(CALM_MS);
      if (replica.status.isCatchingUp) throw new Error("A pull never ended");
    }
  };

  if (isAdmin(member)) {
    for (const table of ["deals", "followUps", "routes"] as const) {
      await compare(table, OPEN_TOKEN);
    }
    replica.follow(
      ["routes"],
      [monthToken(new Date(time.now()).toISOString())],
    );
    replica.follow([...doorTables, "deals", "followUps"], TOWN_TOKENS);
    await time.pass(CALM_MS);
  }
  for (const table of tableNames) await compare(table);

  const { notices } = replica.status;
  const keys = [...phone.disk.values.keys()];
  const queued = keys.filter((key) => key.includes(`${userId}/sample/queue/`));
  if (queued.length > notices.length) throw new Error("A change never left");
}
