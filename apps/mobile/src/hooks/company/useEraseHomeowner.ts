import { Image } from "expo-image";
import { useCallMutation, useMember } from "..";
import { t } from "../../i18n";
import { confirm, toast, toastError } from "../../stores";

const TIMEOUT_MS = 60_000;

type Erasing = { erase(): Promise<void>; isPending: boolean; isDone: boolean };

/** Asks first, and tells how it went. */
export function useEraseHomeowner(pinId: string): Erasing {
  const { workspaceId } = useMember();
  const erasing = useCallMutation("eraseHomeowner", { timeoutMs: TIMEOUT_MS });

  async function erase(): Promise<void> {
    const isSure = await confirm({
      title: t("company.erase.confirmTitle"),
      message: t("company.erase.confirm"),
      action: t("company.erase.confirmAction"),
      destructive: true,
    });
    if (!isSure) return;
    await erasing.mutateAsync({ workspaceId, pinId });
    void Image.clearDiskCache();
    toast(t("company.erase.done"));
  }

  return {
    erase: () => erase().catch(toastError),
    isPending: erasing.isPending,
    isDone: erasing.isSuccess,
  };
}
