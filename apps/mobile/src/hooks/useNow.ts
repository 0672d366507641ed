import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "./useServices";

const MINUTE_MS = 60_000;

/** The time, renewed on each minute and when the app comes to the front. */
export function useNow(): Date {
  const { now } = useServices();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const renew = (): void => setTime(now());
    const timer = setTimeout(renew, MINUTE_MS - (time.getTime() % MINUTE_MS));
    const watch = AppState.addEventListener("change", renew);
    return () => {
      clearTimeout(timer);
      watch.remove();
    };
  }, [now, time]);
  return time;
}
