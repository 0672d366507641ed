import type { CallInput, CallOutput, Rows, TableName } from "@hailstep/domain";
import {
  CONTACT_COLUMNS,
  DEAL_COLUMNS,
  PIN_COLUMNS,
  VISIT_COLUMNS,
  appointmentsCalendar,
  contactsOf,
  csvHeader,
  csvRows,
  territoriesGeoJson,
} from "@hailstep/file-formats/src/exports";
import type { Columns, Names } from "@hailstep/file-formats/src/exports";
import { readAll } from "@hailstep/sync";
import { subDays } from "date-fns/subDays";
import { logActivity } from "../company/Activity";
import { Refusal, pageAfter, tableRef } from "../core";
import type { Handler, MemberContext } from "../core";
import { StoreView, rowOf } from "../rows";
import { namesIn } from "./Names";

const PAGE = 2000;
const CALENDAR_DAYS_BACK = 90;

type Asking = MemberContext & { names: Names; after: string | null };
type Exporter = (asking: Asking) => Promise<CallOutput<"exportRows">>;

/** A table as CSV, a page at a time. `linesOf` may read more through the view. */
function sheet<T extends TableName, Line>(
  table: T,
  columns: Columns<Line>,
  linesOf: (row: Rows[T], view: StoreView) => Line[],
): Exporter {
  return async ({ db, workspace, names, after }) => {
    const all = tableRef(db, workspace.id, table);
    const { docs } = await pageAfter(all, after, PAGE).get();
    const rows = docs.map((stored) => rowOf<T>(stored));
    const view = new StoreView(db, workspace.id);
    const lines = await view.resolve(() =>
      readAll(rows, (row) => linesOf(row, view)).flat(),
    );
    return {
      text: (after ? "" : csvHeader(columns)) + csvRows(columns, lines, names),
      rows: lines.length,
      next: docs[PAGE - 1]?.id ?? null,
    };
  };
}

const EXPORTERS: Record<CallInput<"exportRows">["what"], Exporter> = {
  pins: sheet("pins", PIN_COLUMNS, (pin) => [pin]),
  deals: sheet("deals", DEAL_COLUMNS, (deal) => [deal]),
  visits: sheet("visits", VISIT_COLUMNS, (visit, view) => [
    { ...visit, door: view.get("pins", visit.pinId) },
  ]),
  contacts: sheet("pins", CONTACT_COLUMNS, (pin, view) =>
    contactsOf(pin, pin.status === "new" ? [] : view.find("deals", pin.id)),
  ),

  async territories({ db, workspace, names }) {
    const { docs } = await tableRef(db, workspace.id, "territories").get();
    const rows = docs.map((stored) => rowOf<"territories">(stored));
    const text = territoriesGeoJson(rows, names);
    return { text, rows: rows.length, next: null };
  },

  async appointments({ db, now, workspace, names }) {
    const since = subDays(now(), CALENDAR_DAYS_BACK).toISOString();
    const { docs } = await tableRef(db, workspace.id, "deals")
      .where("appointmentAt", ">=", since)
      .get();
    const rows = docs.map((stored) => rowOf<"deals">(stored));
    const text = appointmentsCalendar(rows, names);
    return { text, rows: rows.length, next: null };
  },
};

/** The first part is logged, and only it leads to the others: `next` is signed. */
export const exportRows: Handler<"exportRows"> = async (input, context) => {
  const { what } = input;
  const signed = (id: string | null): string | null =>
    id && `${id}.${context.keyedHash("export", context.userId, what, id)}`;
  const after = input.after?.split(".")[0] || null;
  if (input.after !== signed(after)) throw new Refusal("malformed");
  if (!after) await logActivity(context, { kind: "exported", what });

  const names = await namesIn(context);
  const part = await EXPORTERS[what]({ ...context, after, names });
  return { ...part, next: signed(part.next) };
};
