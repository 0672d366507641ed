import { readAll } from "@hailstep/sync";
import type { Dependencies, SentChange } from "@hailstep/sync";
import { FORMAT, refuse } from "../core";
import type { Change, Refused } from "../core";
import { anyTable, changesByName } from "../registry";
import type { Edit, Notice } from "../registry";
import { mayWrite } from "./Gate";
import { settle } from "./Settle";
import { sightOf } from "./SightOf";
import type { Viewpoint } from "./SightOf";
import { tracesOfRow } from "./Traces";

/** A change whose format, name and payload have been checked. */
export type CheckedChange = SentChange & {
  rule: Change;
  dependencies: Dependencies;
};
export type Applied = { edits: Edit[]; notices: Notice[] };

export function checkChange(sent: SentChange): CheckedChange | Refused {
  const rule = changesByName.get(sent.name);
  if (sent.format !== FORMAT || !rule) return refuse("unknown_format");
  const { success, data: payload } = rule.schema.safeParse(sent.payload);
  if (!success) return refuse("malformed");
  return { ...sent, payload, rule, dependencies: rule.dependencies(payload) };
}

/**
 * Whether no phone can have seen this version. One above the row's may be true
 * where the row was deleted, and then made anew or restored.
 */
function hasMadeUpVersion(
  { rule, payload, baseVersion }: CheckedChange,
  { view, past }: Viewpoint,
): boolean {
  if (!past || baseVersion === 0) return false;
  const contested = rule.contests?.(payload);
  if (!contested) return true;
  const { table, id } = contested;
  return (
    baseVersion > (view.get(table, id)?.version ?? 0) &&
    tracesOfRow(past, table, id).every(
      ({ version = Infinity }) => baseVersion > version,
    )
  );
}

/** All that a change does to the rows in view, or why it may not. */
export function runChange(
  change: CheckedChange,
  from: Viewpoint,
): Applied | Refused {
  const { rule, payload, deviceId, baseVersion, madeAt } = change;
  const { actor, view, now } = from;
  const verdict = rule.apply(payload, {
    view,
    actor,
    sight: sightOf(from),
    at: new Date(Math.min(Date.parse(madeAt), now)).toISOString(),
    now,
    deviceId,
    baseVersion,
  });
  if ("refusal" in verdict) return verdict;
  if (hasMadeUpVersion(change, from)) return refuse("version_unknown");

  const overwrites = readAll(
    verdict.writes,
    ({ op, table, row }) => view.get(table, row.id) && op === "insert",
  );
  if (overwrites.includes(true)) return refuse("id_taken");

  const edits = settle(verdict.writes, view);
  for (const edit of edits) {
    if (!mayWrite(actor, edit)) return refuse("not_yours");
    // A row outside its schema could be stored, but never restored.
    const { schema } = anyTable(edit.table);
    if (edit.after && !schema.safeParse(edit.after).success) {
      return refuse("malformed");
    }
  }
  return { edits, notices: verdict.notices ?? [] };
}
