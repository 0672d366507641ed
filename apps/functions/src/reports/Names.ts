import type { Names } from "@hailstep/file-formats/src/exports";
import { tableRef } from "../core";
import type { MemberContext } from "../core";

/** Writes a text twice: to learn which names it needs, and with those read. */
export async function withNames(
  { db, workspace }: MemberContext,
  write: (names: Names) => string,
): Promise<string> {
  const byPath = new Map<string, string>();
  const namer =
    (table: "teammates" | "territories"): Names["person"] =>
    (id) => {
      if (!id) return "";
      const { path } = tableRef(db, workspace.id, table).doc(id);
      const name = byPath.get(path) ?? "";
      byPath.set(path, name);
      return name;
    };
  const names: Names = {
    company: workspace.name,
    timeZone: workspace.timeZone,
    person: namer("teammates"),
    territory: namer("territories"),
  };

  const nameless = write(names);
  if (byPath.size === 0) return nameless;
  const refs = [...byPath.keys()].map((path) => db.doc(path));
  const fieldMask = ["displayName", "name"];
  for (const row of await db.getAll(...refs, { fieldMask })) {
    byPath.set(row.ref.path, row.get("displayName") ?? row.get("name") ?? "");
  }
  return write(names);
}
