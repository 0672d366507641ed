import { difference } from "es-toolkit";
import type { Edit } from "../registry";
import type { Route } from "../routes";
import type { MessageContent } from "./Message";

type Announcement = { userId: string; content: MessageContent };

function walkerOf(route: Route | null): string | null {
  return route?.stops.length && route.status !== "draft"
    ? route.assigneeId
    : null;
}

/** Who has been handed work by an edit. */
export function announcementsOf({
  table,
  before,
  after,
}: Edit): Announcement[] {
  if (table === "routes" && after) {
    const userId = walkerOf(after);
    if (!userId || userId === walkerOf(before)) return [];
    const { id: routeId, name } = after;
    const stops = after.stops.length;
    return [
      { userId, content: { kind: "route_assigned", routeId, name, stops } },
    ];
  }
  if (table === "territories" && after) {
    const { id: territoryId, name } = after;
    return difference(after.repIds, before?.repIds ?? []).map((userId) => ({
      userId,
      content: { kind: "territory_assigned", territoryId, name },
    }));
  }
  return [];
}
