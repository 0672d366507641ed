import {
  anyTable,
  doorOf,
  newPin,
  siteOf,
  territoryFinder,
  withoutStop,
} from "@hailstep/domain";
import type { AnyRow, Rows, Site, TableName } from "@hailstep/domain";
import { pick } from "es-toolkit";
import { idsWhere, pairsOf } from "./Pairs";
import type { Files, Pair, Position } from "./Pairs";

/** A pair, with the row that a restore leaves in its place. */
export type Restored<Row = AnyRow> = Pair<Row> & { row: Row | null };

type Rule<Row> = (files: Files) => Promise<(pair: Pair<Row>) => Row | null>;

/** The doors marked now, and those whose mark went only with their pin. */
async function markedDoors(files: Files): Promise<Set<string>> {
  const marked = await idsWhere(files, "doNotKnockMarks", (p) => p.live);
  const gone = await idsWhere(files, "doNotKnockMarks", (p) => !p.live);
  if (gone.size === 0) return marked;
  const lost = await idsWhere(files, "pins", (p) => !p.live && gone.has(p.id));
  return new Set([...marked, ...lost]);
}

/** Places a point among the backup's territories. */
export async function restoredPlacer(
  files: Files,
): Promise<ReturnType<typeof territoryFinder>> {
  const territories = [];
  for await (const { row } of restoredRows(files, "territories")) {
    if (row) territories.push(row);
  }
  return territoryFinder(territories);
}

/** Where a table is not simply the backup's: members and marks never roll back. */
const RULES: { [T in TableName]?: Rule<Rows[T]> } = {
  async territories(files) {
    const active = await idsWhere(files, "memberships", (p) => p.live?.active);
    return ({ saved }) =>
      saved && {
        ...saved,
        repIds: saved.repIds.filter((id) => active.has(id)),
      };
  },

  async pins(files) {
    const marked = await markedDoors(files);
    const place = await restoredPlacer(files);
    return ({ id, saved, live }) => {
      const doNotKnock = marked.has(id);
      if (saved) return { ...saved, doNotKnock };
      if (!live || !doNotKnock) return null;
      // The pin is newer than the backup, and stays only to carry its mark.
      return newPin({
        ...pick(live, ["id", "workspaceId", "createdBy", "createdAt"]),
        ...doorOf(live),
        ...place(live),
        doNotKnock,
      });
    };
  },

  async doNotKnockMarks(files) {
    const sites = new Map<string, Site>();
    for await (const { row } of restoredRows(files, "pins")) {
      if (row?.doNotKnock) sites.set(row.id, siteOf(row));
    }
    return ({ id, saved, live }) => {
      const [mark, site] = [live ?? saved, sites.get(id)];
      return mark && site ? { ...mark, site } : live;
    };
  },

  async routes(files) {
    const since = await idsWhere(files, "doNotKnockMarks", (p) => !p.saved);
    return ({ saved }) =>
      saved &&
      saved.stops.filter((id) => since.has(id)).reduce(withoutStop, saved);
  },
};

/** A lower version would make a queued change look like a conflict. */
function withVersion(row: AnyRow | null, live: AnyRow | null): AnyRow | null {
  return row && live && Number(live.version) > Number(row.version)
    ? { ...row, version: live.version, changedOn: live.changedOn }
    : row;
}

/** What a restore makes of each row of a table, in order of id. */
export async function* restoredRows<T extends TableName>(
  files: Files,
  table: T,
  from?: Position,
): AsyncGenerator<Restored<Rows[T]>> {
  const { schema } = anyTable(table);
  const rule = await (RULES[table] as Rule<AnyRow> | undefined)?.(files);
  for await (const found of pairsOf(files, table, from)) {
    // Parsing gives an older release's row the defaults of newer fields.
    const saved = found.saved && schema.parse(found.saved);
    // A live row may be the very damage that the restore is to undo.
    const live = found.live && (schema.safeParse(found.live).data ?? null);
    const row = withVersion(
      rule ? rule({ ...found, saved, live }) : saved,
      live,
    );
    yield { ...found, live: live ?? found.live, row } as Restored<Rows[T]>;
  }
}
