import type { LatLng } from "@hailstep/geo";
import { v4 as uuid } from "uuid";
import { t } from "../../i18n";
import { toast, toastError } from "../../stores";
import { useSave } from "../sync";
import { useCallMutation } from "../useCall";

export const USUAL_WATCH_MILES = 50;
const NAMING_TIMEOUT_MS = 5000;

/** Watches the country around a point, named after its town where that is known. */
export function useAddWatchArea(): (
  place: LatLng & { name?: string },
) => Promise<void> {
  const save = useSave();
  const naming = useCallMutation("namePlace", { timeoutMs: NAMING_TIMEOUT_MS });

  return async ({ lat, lng, ...given }) => {
    const name =
      given.name ??
      (await naming.mutateAsync({ lat, lng }).catch(() => null))?.place ??
      t("weather.watch.unnamed");
    const miles = USUAL_WATCH_MILES;
    await save("saveWatchArea", { id: uuid(), name, lat, lng, miles }).then(
      () => toast(t("weather.watch.added", { name, miles })),
      toastError,
    );
  };
}
