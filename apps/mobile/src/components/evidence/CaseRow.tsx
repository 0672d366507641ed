import type { EvidenceCase } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useSave } from "../../hooks";
import { t } from "../../i18n";
import { formatDate, formatDoor } from "../../lib/Format";
import { confirm, toastError } from "../../stores";
import { IconButton } from "../forms";
import { ListRow, Text } from "../layout";

type CaseRowProps = { saved: EvidenceCase };

export function CaseRow({ saved }: CaseRowProps): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const ref = { pinId: saved.pinId, caseId: saved.id };

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t("evidence.case.deleteTitle"),
      message: t("evidence.case.deleteMessage"),
      action: t("common.delete"),
      destructive: true,
    });
    if (isSure) await save("deleteCase", ref).catch(toastError);
  }

  return (
    <ListRow
      title={saved.title}
      detail={formatDoor(saved.door)}
      onPress={() => navigation.navigate("EvidenceCase", ref)}
      actions={
        <IconButton
          icon="trash-can-outline"
          colour="muted"
          label={t("evidence.case.delete")}
          onPress={remove}
        />
      }
    >
      <Text variant="caption" colour="muted">
        {[
          formatDate(saved.createdAt),
          t("evidence.records", { count: saved.signalIds.length }),
          t("evidence.photos", { count: saved.photoIds.length }),
        ].join(" · ")}
      </Text>
    </ListRow>
  );
}
