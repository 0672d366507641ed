import { intersection, isEqual } from "es-toolkit";
import { isAdmin } from "../core";
import type { Actor } from "../core";
import { anyTable } from "../registry";
import type { AnyEdit } from "../registry";

function hasOnlyShrunk(before: string[], after: string[]): boolean {
  return isEqual(intersection(before, after), after);
}

/** The one gate for rows written on a member's behalf. It denies by default. */
export function mayWrite(
  actor: Actor,
  { table, before, after }: AnyEdit,
): boolean {
  const { owner, ...access } = anyTable(table).access;
  const row = before ?? after;
  if (!row || owner === "server") return false;

  const owns =
    owner === "admins" ? isAdmin(actor) : row[owner.field] === actor.userId;
  const asAdmin = isAdmin(actor) ? access.forAdmins : undefined;
  if (!before) return owns || asAdmin?.creates === true;
  if (!after) return (owns && access.ownerRemoves) || asAdmin?.removes === true;

  return Object.keys({ ...before, ...after }).every(
    (field) =>
      access.derived?.includes(field) ||
      (owns && access.ownerAlters.includes(field)) ||
      asAdmin?.alters?.includes(field) ||
      (before[field] === null && access.fillable?.includes(field)) ||
      (access.shrinkable?.includes(field) &&
        hasOnlyShrunk(before[field] as string[], after[field] as string[])) ||
      isEqual(before[field], after[field]),
  );
}
