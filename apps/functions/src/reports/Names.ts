import type { Names } from "@hailstep/file-formats/src/exports";
import { uniq } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { tableRef } from "../core";
import type { MemberContext } from "../core";

type Named = Record<"teammates" | "territories", string[]>;

/** The names of all people and territories, or only of those with these ids. */
export async function namesIn(
  { db, workspace }: MemberContext,
  only?: Named,
): Promise<Names> {
  async function read(
    table: keyof Named,
    field: string,
  ): Promise<DocumentSnapshot[]> {
    const all = tableRef(db, workspace.id, table);
    if (!only) return (await all.select(field).get()).docs;
    const refs = uniq(only[table]).map((id) => all.doc(id));
    return refs.length > 0 ? db.getAll(...refs, { fieldMask: [field] }) : [];
  }
  async function namer(
    table: keyof Named,
    field: string,
  ): Promise<Names["person"]> {
    const docs = (await read(table, field)).filter(({ exists }) => exists);
    const names = new Map(docs.map((row) => [row.id, String(row.get(field))]));
    return (id) => names.get(id ?? "") ?? "";
  }
  const [person, territory] = await Promise.all([
    namer("teammates", "displayName"),
    namer("territories", "name"),
  ]);
  const { name: company, timeZone } = workspace;
  return { company, timeZone, person, territory };
}
