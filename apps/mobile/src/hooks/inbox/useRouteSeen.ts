import { useEffect, useEffectEvent } from "react";
import { useInbox } from "./useInbox";

/** A route that is open needs no telling of, however it was reached. */
export function useRouteSeen(routeId: string): void {
  const { unread, markRead } = useInbox();
  const news = unread.filter(
    ({ content }) =>
      content.kind === "route_assigned" && content.routeId === routeId,
  );
  const hasNews = news.length > 0;
  const read = useEffectEvent(() => markRead(news));
  useEffect(() => void (hasNews && read()), [hasNews]);
}
