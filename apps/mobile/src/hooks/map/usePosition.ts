import { METRES_PER_MILE, haversineMiles } from "@hailstep/geo";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer, useRef, useState } from "react";
import { watchReturns } from "../../lib/Foreground";
import { findPosition, watchPosition } from "../../lib/Location";
import type { Fix } from "../../lib/Location";

const FRESH_MS = 3000;
/** A change of place or accuracy that is worth drawing, in metres. */
const NOTICEABLE = 2;

function isNoticeable(shown: Fix | null, fix: Fix): boolean {
  if (!shown) return true;
  const moved = haversineMiles(shown, fix) * METRES_PER_MILE;
  const sharpened = Math.abs((shown.accuracy ?? 0) - (fix.accuracy ?? 0));
  return Math.max(moved, sharpened) >= NOTICEABLE;
}

type Position = {
  position: Fix | null;
  /** Where the phone is now, asking for permission if need be. */
  locate(): Promise<Fix | null>;
};

/** Follows the phone while the screen is in front. It asks only when told to. */
export function usePosition(): Position {
  const isFocused = useIsFocused();
  const [position, setPosition] = useState<Fix | null>(null);
  const [attempt, tryAgain] = useReducer((count: number) => count + 1, 0);
  const latest = useRef<{ fix: Fix; at: number }>(null);

  useEffect(() => {
    if (!isFocused) return;
    const stop = watchPosition((fix) => {
      latest.current = { fix, at: Date.now() };
      setPosition((shown) => (isNoticeable(shown, fix) ? fix : shown));
    });
    // Location is switched on in the system's settings, outside the app.
    const stopWatching = watchReturns(tryAgain);
    return () => {
      stop();
      stopWatching();
    };
  }, [isFocused, attempt]);

  async function locate(): Promise<Fix | null> {
    const heard = latest.current;
    if (heard && Date.now() - heard.at < FRESH_MS) return heard.fix;
    const fix = await findPosition();
    setPosition(fix);
    tryAgain();
    return fix;
  }

  return { position, locate };
}
