import { difference, union } from "es-toolkit";
import { holding, territoryToken } from "../core";
import type { Membership, Tokens } from "../core";
import type { Territory } from "./Territory";

export type Assignment = Pick<Territory, "id" | "repIds">;

/** A member's tokens once these territories have these reps. */
export function scopesAfter(
  member: Membership,
  assignments: readonly Assignment[],
  now: Date,
): Tokens {
  const { userId, active, scopes } = member;
  const tokensOf = (some: readonly Assignment[]): string[] =>
    some.map(({ id }) => territoryToken(id));
  const given = tokensOf(
    assignments.filter(({ repIds }) => active && repIds.includes(userId)),
  );
  const taken = difference(tokensOf(assignments), given);
  return holding(member, difference(union(scopes, given), taken), now);
}
