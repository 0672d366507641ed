import { readAll } from "@hailstep/sync";
import type { Dependencies, SentChange } from "@hailstep/sync";
import { FORMAT, refuse } from "../core";
import type { Actor, Change, Refused, View } from "../core";
import { anyTable, changesByName } from "../registry";
import type { Edit, Notice } from "../registry";
import { mayWrite } from "./Gate";
import { settle } from "./Settle";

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

/** All that a change does to the rows in view, or why it may not. */
export function runChange(
  { rule, payload, deviceId, baseVersion, madeAt }: CheckedChange,
  { actor, view, now }: { actor: Actor; view: View; now: number },
): Applied | Refused {
  const at = new Date(Math.min(Date.parse(madeAt), now)).toISOString();
  const context = { view, actor, at, deviceId, baseVersion };
  const verdict = rule.apply(payload, context);
  if ("refusal" in verdict) return verdict;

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
