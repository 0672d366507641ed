import type { Names } from "@hailstep/file-formats/src/exports";
import { tableRef } from "../core";
import type { MemberContext } from "../core";

export async function namesIn({
  db,
  workspace,
}: MemberContext): Promise<Names> {
  async function namer(table: string, field: string): Promise<Names["person"]> {
    const { docs } = await tableRef(db, workspace.id, table)
      .select(field)
      .get();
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
