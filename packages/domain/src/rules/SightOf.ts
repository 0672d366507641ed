import { millisecondsInDay } from "date-fns/constants";
import { WHOLE_TOKEN, isAdmin, maySee, userToken } from "../core";
import type { Actor, Sight, View } from "../core";
import { anyTable } from "../registry";
import type { TableName } from "../registry";
import { tracesOfRow } from "./Traces";
import type { Past } from "./Traces";

export type Viewpoint = {
  actor: Actor;
  view: View;
  /** In milliseconds. */
  now: number;
  /** A device has none. It takes every id on trust, and the server decides. */
  past?: Past;
};

function heldUntil(actor: Actor, token: string): number {
  if (isAdmin(actor) || actor.scopes.includes(token)) return Infinity;
  if (!actor.formerScopes.includes(token)) return -Infinity;
  const lostAt = actor.lostAt?.[token];
  return lostAt ? Date.parse(lostAt) : Infinity;
}

/** The last time at which the row and the actor both still had some token. */
function lastSeen(
  { actor, view, now, past }: Viewpoint,
  table: TableName,
  id: string,
): number {
  if (!past) return now;
  const row = view.get(table, id);
  const spans = [
    ...(row ? [{ scopes: anyTable(table).scopes(row), at: now }] : []),
    ...tracesOfRow(past, table, id),
    ...past(id).flatMap(({ released, at }) =>
      table === "pins" && released?.pinIds.includes(id)
        ? { scopes: [userToken(released.userId)], at }
        : [],
    ),
  ];
  return Math.max(
    ...spans.flatMap(({ scopes, at }) =>
      [...scopes, WHOLE_TOKEN].map((t) =>
        Math.min(now, at, heldUntil(actor, t)),
      ),
    ),
  );
}

export function sightOf(from: Viewpoint): Sight {
  return {
    get(table, id) {
      const row = from.view.get(table, id);
      const isVisible = row && maySee(from.actor, anyTable(table).scopes(row));
      return isVisible ? row : undefined;
    },
    daysSince: (table, id) =>
      (from.now - lastSeen(from, table, id)) / millisecondsInDay,
  };
}
