import type { CallInput, Rows, TableName, View } from "@hailstep/domain";
import {
  CONTACT_COLUMNS,
  DEAL_COLUMNS,
  PIN_COLUMNS,
  VISIT_COLUMNS,
  appointmentsCalendar,
  contactsOf,
  csvOf,
  territoriesGeoJson,
} from "@hailstep/file-formats/src/exports";
import type { PartWriter } from "@hailstep/file-formats/src/exports";
import { readAll } from "@hailstep/sync";
import { subDays } from "date-fns/subDays";
import { pageAfter, tableRef } from "../core";
import type { MemberContext } from "../core";
import { StoreView, rowOf } from "../rows";
import { withNames } from "./Names";

const PART_ROWS = 500;
/** An outline of 5,000 corners is 200 kB, and a reply holds 32 MB. */
const PART_TERRITORIES = 100;
const CALENDAR_DAYS_BACK = 90;

type Part = {
  text: string;
  lines: number;
  /** How many of the table's rows it covers, and the last one's id if more follow. */
  rows: number;
  lastId: string | null;
};
type Exporter = {
  table: TableName;
  partAfter(context: MemberContext, id: string | null): Promise<Part>;
};

/** `linesOf` may read more rows through the view. */
function exporter<T extends TableName, Line>(
  table: T,
  write: PartWriter<Line>,
  linesOf: (row: Rows[T], view: View, now: Date) => Line[],
): Exporter {
  const size = table === "territories" ? PART_TERRITORIES : PART_ROWS;
  return {
    table,
    async partAfter(context, id) {
      const { db, now, workspace } = context;
      const all = tableRef(db, workspace.id, table);
      const { docs } = await pageAfter(all, id, size).get();
      const rows = docs.map((stored) => rowOf<T>(stored));
      const view = new StoreView(db, workspace.id);
      const lines = await view.resolve(() =>
        readAll(rows, (row) => linesOf(row, view, now())).flat(),
      );
      const lastId = docs[size - 1]?.id ?? null;
      const ends = { isFirst: id === null, isLast: lastId === null };
      const text = await withNames(context, (names) =>
        write(lines, names, ends),
      );
      return { text, lines: lines.length, rows: rows.length, lastId };
    },
  };
}

export const EXPORTERS: Record<CallInput<"exportRows">["what"], Exporter> = {
  pins: exporter("pins", csvOf(PIN_COLUMNS), (pin) => [pin]),
  deals: exporter("deals", csvOf(DEAL_COLUMNS), (deal) => [deal]),
  visits: exporter("visits", csvOf(VISIT_COLUMNS), (visit, view) => [
    { ...visit, door: view.get("pins", visit.pinId) },
  ]),
  contacts: exporter("pins", csvOf(CONTACT_COLUMNS), (pin, view) =>
    contactsOf(pin, pin.status === "new" ? [] : view.find("deals", pin.id)),
  ),
  territories: exporter("territories", territoriesGeoJson, (row) => [row]),
  appointments: exporter("deals", appointmentsCalendar, (deal, _, now) => {
    const since = subDays(now, CALENDAR_DAYS_BACK).toISOString();
    return (deal.appointmentAt ?? "") >= since ? [deal] : [];
  }),
};
