import { difference, union } from "es-toolkit";
import { territoryToken } from "../core";
import type { Membership } from "../core";
import type { Territory } from "./Territory";

export type Assignment = Pick<Territory, "id" | "repIds">;

/** A member's tokens once these territories have these reps. */
export function scopesAfter(
  { userId, active, ...held }: Membership,
  assignments: readonly Assignment[],
): Pick<Membership, "scopes" | "formerScopes"> {
  const tokensOf = (some: readonly Assignment[]): string[] =>
    some.map(({ id }) => territoryToken(id));
  const given = tokensOf(
    assignments.filter(({ repIds }) => active && repIds.includes(userId)),
  );
  const taken = difference(tokensOf(assignments), given);
  const scopes = difference(union(held.scopes, given), taken);
  return {
    scopes,
    formerScopes: difference(union(held.formerScopes, held.scopes), scopes),
  };
}
