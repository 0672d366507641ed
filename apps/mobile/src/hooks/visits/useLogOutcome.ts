import type { KnockedDoor } from "@hailstep/domain";
import { noop } from "es-toolkit";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { v4 as newId } from "uuid";
import { useSave } from "..";
import { t } from "../../i18n";
import { shortDoor } from "../../lib/Format";
import { placeOf } from "../../lib/visits/Draft";
import type { OutcomeValues } from "../../lib/visits/Draft";
import { offerUndo, toast } from "../../stores";

type Entry = OutcomeValues & {
  pinId: string;
  door: KnockedDoor;
  /** A form gives one of its own, so that it cannot be saved twice. */
  visitId?: string;
};

/** Saves a knock and offers Undo. It rejects where the knock was not stored. */
export function useLogOutcome(): (entry: Entry) => Promise<void> {
  const save = useSave();
  return async ({ pinId, visitId = newId(), door, ...values }) => {
    const visit = { pinId, visitId };
    await save("logOutcome", {
      ...values,
      ...visit,
      door: placeOf(door),
    });
    // In the sun, a buzz is noticed before a toast is.
    notificationAsync(NotificationFeedbackType.Success).catch(noop);
    const outcome = t(`common.outcome.${values.outcome}`);
    offerUndo(`${outcome} · ${shortDoor(door)}`, async () => {
      await save("undoOutcome", visit);
      toast(t("changes.undoOutcome"));
    });
  };
}
