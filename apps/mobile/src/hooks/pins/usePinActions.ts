import type { KnockedDoor } from "@hailstep/domain";
import type { LatLng } from "@hailstep/geo";
import { noop } from "es-toolkit";
import { impactAsync } from "expo-haptics";
import { v4 as newId } from "uuid";
import { t } from "../../i18n";
import { describeDeletion } from "../../lib/pins/Deletion";
import { placeOf } from "../../lib/visits/Draft";
import { confirm, offerUndo, toast, toastError } from "../../stores";
import { useAddressLookup } from "../addresses";
import { useReplica, useSave } from "../sync";

/** Each asks where it must, says how it went, and resolves with whether it saved. */
type PinActions = {
  drop(point: LatLng): Promise<boolean>;
  move(pinId: string, point: LatLng): Promise<boolean>;
  remove(pinId: string): Promise<boolean>;
  markDoNotKnock(
    pinId: string,
    door: KnockedDoor,
    note?: string,
  ): Promise<boolean>;
  clearDoNotKnock(pinId: string): Promise<boolean>;
};

async function tell(
  saving: Promise<void>,
  text: string,
  undo?: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await saving;
    if (undo) offerUndo(text, undo);
    else toast(text);
    return true;
  } catch (error) {
    toastError(error);
    return false;
  }
}

function ask(about: "mark" | "clear"): Promise<boolean> {
  return confirm({
    title: t(`pins.${about}.title`),
    message: t(`pins.${about}.message`),
    action: t(`pins.${about}.confirm`),
    destructive: true,
  });
}

export function usePinActions(): PinActions {
  const replica = useReplica();
  const lookUp = useAddressLookup();
  const save = useSave();
  return {
    async drop({ lat, lng }) {
      const pinId = newId();
      impactAsync().catch(noop);
      const address = (await lookUp({ lat, lng }))?.address ?? null;
      const saving = save("dropPin", { pinId, lat, lng, address });
      return tell(saving, t("changes.dropPin"), () =>
        tell(save("undoDrop", { pinId }), t("changes.undoDrop")),
      );
    },
    move: (pinId, { lat, lng }) =>
      tell(save("movePin", { pinId, lat, lng }), t("changes.movePin")),
    async remove(pinId) {
      const isSure = await confirm({
        title: t("pins.delete.title"),
        message: await replica.read((view) => describeDeletion(view, pinId)),
        action: t("common.delete"),
        destructive: true,
      });
      return (
        isSure && tell(save("deletePin", { pinId }), t("changes.deletePin"))
      );
    },
    async markDoNotKnock(pinId, given, note) {
      const door = placeOf(given);
      if (!(await ask("mark"))) return false;
      const saving = save("markDoNotKnock", { pinId, door, note });
      return tell(saving, t("changes.markDoNotKnock"));
    },
    async clearDoNotKnock(pinId) {
      if (!(await ask("clear"))) return false;
      const saving = save("clearDoNotKnock", { pinId });
      return tell(saving, t("changes.clearDoNotKnock"));
    },
  };
}
