import { useContext, useEffect, useState } from "react";
import { watchReturns } from "../lib/Foreground";
import { useServices } from "./useServices";
import { WhileShownContext } from "./useShownStore";

const MINUTE_MS = 60_000;

/** The time, renewed on each minute and when the app comes to the front. */
export function useNow(): Date {
  const { now } = useServices();
  const [time, setTime] = useState(now);
  const whileShown = useContext(WhileShownContext);
  useEffect(
    () =>
      whileShown(() => {
        const renew = (): void => setTime(now());
        const due = (Math.floor(time.getTime() / MINUTE_MS) + 1) * MINUTE_MS;
        const timer = setTimeout(
          renew,
          Math.min(due - now().getTime(), MINUTE_MS),
        );
        const stopWatching = watchReturns(renew);
        return () => {
          clearTimeout(timer);
          stopWatching();
        };
      }),
    [whileShown, now, time],
  );
  return time;
}
