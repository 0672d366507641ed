import type { ReactNode } from "react";
import { Missing } from "../components";
import { CaseEditor } from "../components/evidence";
import { useFollowDoors, usePinRows, useRow } from "../hooks";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

export function EvidenceCaseScreen({
  navigation,
  route,
}: ScreenProps<"EvidenceCase">): ReactNode {
  const { pinId, caseId } = route.params;
  const pin = useRow("pins", pinId);
  const saved = useRow("evidenceCases", caseId);
  // An admin may hold a deal without its pin, until the door has been followed.
  const [deal] = usePinRows("deals", pinId).rows;
  const door = caseId ? saved.row?.door : (pin.row ?? deal?.door);
  useFollowDoors(door ? [door] : []);
  if (!door) {
    const isLoading = pin.isLoading || saved.isLoading;
    return (
      <Missing
        table={caseId ? "evidenceCases" : "pins"}
        title={t("evidence.case.gone")}
        isLoading={isLoading}
      />
    );
  }
  return (
    <CaseEditor
      pinId={pinId}
      door={door}
      saved={saved.row}
      onSaved={(id) => navigation.setParams({ caseId: id })}
    />
  );
}
