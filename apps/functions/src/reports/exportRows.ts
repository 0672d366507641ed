import { logActivity } from "../company/Activity";
import { Refusal, tableRef } from "../core";
import type { Handler } from "../core";
import { EXPORTERS } from "./Exporters";

/** The first part is logged, and only it leads to the others: `next` is signed. */
export const exportRows: Handler<"exportRows"> = async (input, context) => {
  const { workspaceId, what } = input;
  const { db, userId, keyedHash } = context;
  const signed = (id: string | null): string | null =>
    id && `${id}.${keyedHash("export", workspaceId, userId, what, id)}`;
  const after = input.after?.split(".")[0] || null;
  if (input.after !== signed(after)) throw new Refusal("malformed");
  if (!after) await logActivity(context, { kind: "exported", what });

  const { table, partAfter } = EXPORTERS[what];
  const [{ lastId, ...part }, counted] = await Promise.all([
    partAfter(context, after),
    after ? null : tableRef(db, workspaceId, table).count().get(),
  ]);
  const total = counted?.data().count ?? null;
  return { ...part, total, next: signed(lastId) };
};
