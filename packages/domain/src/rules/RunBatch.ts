import { Holdups, Overlay, sentChangeSchema } from "@hailstep/sync";
import type { Dependencies, PushResult } from "@hailstep/sync";
import { differenceBy } from "es-toolkit";
import { FORMAT, refuse } from "../core";
import type { Refused, View } from "../core";
import { lookupKeys } from "../registry";
import type { Edit, Rows } from "../registry";
import { checkChange } from "./RunChange";
import type { Applied, CheckedChange } from "./RunChange";
import { names, traceOf } from "./Traces";
import type { Past, Trace } from "./Traces";

/** A pushed change once it has been checked: fit to run, or refused. */
export type Arrival = CheckedChange | (Refused & { id: string });

export function checkArrival(raw: { id: string; format?: unknown }): Arrival {
  const sent = sentChangeSchema.safeParse(raw);
  if (sent.success) return { id: raw.id, ...checkChange(sent.data) };
  const isOtherFormat = typeof raw.format === "number" && raw.format !== FORMAT;
  return {
    id: raw.id,
    ...refuse(isOtherFormat ? "unknown_format" : "malformed"),
  };
}

export type Batch = {
  arrivals: readonly Arrival[];
  view: View;
  past: Past;
  /** The notices of the changes that have landed before, by change id. */
  receipts: ReadonlyMap<string, string[]>;
  /** Earlier changes of this push that did not land. */
  stuck: readonly Dependencies[];
  run(change: CheckedChange, view: View, past: Past): Applied | Refused;
};

export type BatchResult = {
  results: PushResult[];
  edits: Edit[];
  /** Of rows that it both made and removed, which a later change may still name. */
  fleeting: Trace[];
  /** The receipts to commit with the edits. */
  receipts: Map<string, string[]>;
  stuck: Dependencies[];
};

/** The past, with what edits that have yet to be committed will add to it. */
function pastAfter(past: Past, edits: readonly Edit[]): Past {
  return (id) => [
    ...past(id),
    ...edits.flatMap((edit) => {
      const trace = traceOf(edit);
      return trace && names(trace, id) ? { ...trace, at: Infinity } : [];
    }),
  ];
}

/** Runs changes in order, each on the rows that those before it left. */
export function runBatch({ arrivals, run, ...given }: Batch): BatchResult {
  const draft = new Overlay<Rows>(given.view, lookupKeys);
  const made: Edit[] = [];
  const receipts = new Map<string, string[]>();
  const stuck = [...given.stuck];
  const holdups = new Holdups();
  stuck.forEach((dependencies) => holdups.add(dependencies));

  const results = arrivals.map((arrival): PushResult => {
    const { id } = arrival;
    const notices = given.receipts.get(id) ?? receipts.get(id);
    if (notices) return { id, status: "applied", notices };
    if ("refusal" in arrival) {
      return { id, status: "refused", reason: arrival.refusal };
    }
    if (holdups.holds(arrival.dependencies)) {
      stuck.push(arrival.dependencies);
      return { id, status: "held" };
    }

    const verdict = run(arrival, draft, pastAfter(given.past, made));
    if ("refusal" in verdict) {
      holdups.add(arrival.dependencies);
      stuck.push(arrival.dependencies);
      return { id, status: "refused", reason: verdict.refusal };
    }
    verdict.edits.forEach((edit) => draft.put(edit.table, edit.id, edit.after));
    made.push(...verdict.edits);
    receipts.set(id, verdict.notices);
    return { id, status: "applied", notices: verdict.notices };
  });
  const edits = draft.edits();
  const fleeting = differenceBy(
    made,
    edits,
    ({ table, id }) => `${table}/${id}`,
  )
    .filter(({ table, id }) => !draft.get(table, id))
    .flatMap((edit) => traceOf(edit) ?? []);
  return { results, edits, fleeting, receipts, stuck };
}
