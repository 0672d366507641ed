import type { LatLng } from "@hailstep/geo";
import { noop, withTimeout } from "es-toolkit";
import * as Location from "expo-location";

/** `accuracy` is in metres. */
export type Fix = LatLng & { accuracy: number | null };

const FIX_TIMEOUT_MS = 5000;
/** A rep walks on, so an older position may be another house's. */
const MAX_AGE_MS = 60_000;
/** Unless told, a browser answers with a position of any age. */
const SHARP = { accuracy: Location.Accuracy.Highest, maximumAge: 0 };

function fixOf({ coords }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  return { lat, lng, accuracy };
}

/**
 * Where the phone is, or null where location is denied, off or too slow. It
 * asks the system each time, so switching location on needs no restart.
 */
export async function findPosition({ ask = true } = {}): Promise<Fix | null> {
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const found = await withTimeout(
      () => Location.getCurrentPositionAsync(SHARP),
      FIX_TIMEOUT_MS,
    ).catch(() => Location.getLastKnownPositionAsync({ maxAge: MAX_AGE_MS }));
    return found && fixOf(found);
  } catch {
    return null;
  }
}

/** Reports each fix until stopped. It never asks, and is silent without leave. */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const options = {
    ...SHARP,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
  const watching = Location.getForegroundPermissionsAsync()
    .then(({ granted }) =>
      granted
        ? Location.watchPositionAsync(options, (found) => onFix(fixOf(found)))
        : undefined,
    )
    .catch(noop);
  return () => void watching.then((watch) => watch?.remove());
}
