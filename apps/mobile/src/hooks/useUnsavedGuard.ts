import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { t } from "../i18n";
import { confirm } from "../stores";

export function confirmLeaving(): Promise<boolean> {
  return confirm({
    title: t("common.unsaved.title"),
    message: t("common.unsaved.message"),
    action: t("common.unsaved.action"),
    destructive: true,
  });
}

/**
 * Asks before a screen with unsaved entries is left. Call what it returns once
 * they are saved, just before leaving.
 */
export function useUnsavedGuard(hasUnsaved: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (isReleased.current || (await confirmLeaving())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isReleased.current = true;
  };
}
