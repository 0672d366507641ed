import { TOMBSTONES_BY_TABLE, TOMBSTONES_BY_TOKEN } from "../contract";
import type { Model } from "../contract";
import type { Manifest } from "../copy/Manifest";

/** Up to this many in a table, cursors also remember which tokens are empty. */
const MAX_IDLE_CURSORS = 500;

export type Want = readonly [table: string, token: string];
/** The tokens to keep current, by source. */
export type Plan = Map<string, Set<string>>;

export function wantsOf(
  tables: readonly string[],
  tokens: readonly string[],
): Want[] {
  return tables.flatMap((table) => tokens.map((token): Want => [table, token]));
}

function add(plan: Plan, source: string, token: string): void {
  plan.set(source, (plan.get(source) ?? new Set<string>()).add(token));
}

/** All of a standing that bears on which rows a device may hold. */
export function reachOf<Standing>(
  model: Model<Standing>,
  standing: Standing | null,
): unknown {
  return (
    standing && [
      model.epochOf(standing),
      Object.keys(model.tables).map((table) =>
        model.ownTokens(table, standing),
      ),
    ]
  );
}

/** The member's own tokens and those asked for, each with its tombstones. */
export function planFor<Standing>(
  model: Model<Standing>,
  standing: Standing,
  wants: readonly Want[],
): Plan {
  const own = Object.keys(model.tables).flatMap((table) =>
    model.ownTokens(table, standing).map((token): Want => [table, token]),
  );
  const plan: Plan = new Map();
  for (const [table, token] of [...own, ...wants]) {
    if (!model.mayFollow(table, token, standing)) continue;
    add(plan, table, token);
    const deletions = model.tables[table]?.deletions;
    if (deletions === "byToken") add(plan, TOMBSTONES_BY_TOKEN, token);
    if (deletions === "byTable") add(plan, TOMBSTONES_BY_TABLE, table);
  }
  return plan;
}

/** Drops cursors that are neither planned nor fed, and stand for no row. */
export function dropIdleCursors(
  plan: Plan,
  manifest: Manifest,
  fed: readonly string[],
): void {
  const stored = manifest.allShards().flatMap(({ tokens }) => [...tokens]);
  const held = new Set([...fed, ...stored]);
  for (const source of manifest.sources) {
    const cursors = manifest.cursorsOf(source);
    if (source !== TOMBSTONES_BY_TOKEN && cursors.size <= MAX_IDLE_CURSORS) {
      continue;
    }
    for (const token of cursors.keys()) {
      const isIdle = !held.has(token) && !plan.get(source)?.has(token);
      if (isIdle) cursors.delete(token);
    }
  }
}

/**
 * Gives each new token's tombstones their start. They matter only for rows that
 * are held already, so they are read from the oldest cursor and not from zero.
 */
export function startTombstones(plan: Plan, manifest: Manifest): void {
  for (const source of [TOMBSTONES_BY_TOKEN, TOMBSTONES_BY_TABLE]) {
    const cursors = manifest.cursorsOf(source);
    const start = Math.min(manifest.facts.serverTime, ...cursors.values());
    plan.get(source)?.forEach((t) => cursors.has(t) || cursors.set(t, start));
  }
}
