import { t } from "../../i18n";
import { toast, toastError } from "../../stores";

export function offerUndo(text: string, undo: () => Promise<void>): void {
  toast(text, {
    label: t("common.undo"),
    onPress: () => undo().catch(toastError),
  });
}
