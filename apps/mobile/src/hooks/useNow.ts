import { useEffect, useState } from "react";
import { watchReturns } from "../lib/Foreground";
import { useServices } from "./useServices";

const MINUTE_MS = 60_000;

/** The time, renewed on each minute and when the app comes to the front. */
export function useNow(): Date {
  const { now } = useServices();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const renew = (): void => setTime(now());
    const timer = setTimeout(renew, MINUTE_MS - (time.getTime() % MINUTE_MS));
    const stopWatching = watchReturns(renew);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [now, time]);
  return time;
}
