import { Image } from "expo-image";
import type { ReactNode } from "react";
import { Button } from "..";
import { useCallMutation, useMember } from "../../hooks";
import { t } from "../../i18n";
import { confirm, toast, toastError } from "../../stores";

type EraseHomeownerProps = { pinId: string };

/** Shown to admins only. */
export function EraseHomeowner({ pinId }: EraseHomeownerProps): ReactNode {
  const { workspaceId, isAdmin } = useMember();
  const erasing = useCallMutation("eraseHomeowner", { timeoutMs: 60_000 });
  if (!isAdmin) return null;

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

  return (
    <Button
      kind="destructive"
      icon="account-remove-outline"
      label={t("company.erase.action")}
      busy={erasing.isPending}
      onPress={() => erase().catch(toastError)}
    />
  );
}
