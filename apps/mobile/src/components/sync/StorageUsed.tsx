import type { ReactNode } from "react";
import { Button, Fact, Panel, Text } from "..";
import { useStorage } from "../../hooks";
import { t } from "../../i18n";
import { formatBytes } from "../../lib/Format";
import { confirm, toast, toastError } from "../../stores";

/** What the offline copies take, with a way to free it. It needs no workspace. */
export function StorageUsed(): ReactNode {
  const { bytes, free, isFreeing } = useStorage();

  async function askAndFree(): Promise<void> {
    const isSure = await confirm({
      title: t("sync.storage.question"),
      message: t("sync.storage.whatGoes"),
      action: t("sync.storage.free"),
    });
    if (!isSure) return;
    const freed = await free();
    toast(
      freed > 0
        ? t("sync.storage.freed", { size: formatBytes(freed) })
        : t("sync.storage.allNeeded"),
    );
  }

  return (
    <Panel>
      <Fact
        label={t("sync.storage.used")}
        value={bytes === undefined ? "–" : formatBytes(bytes)}
      />
      <Text variant="caption" colour="muted">
        {t("sync.storage.hint")}
      </Text>
      <Button
        kind="secondary"
        label={t("sync.storage.free")}
        busy={isFreeing}
        disabled={bytes === 0}
        onPress={() => askAndFree().catch(toastError)}
      />
    </Panel>
  );
}
