import type { Door } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useMember, usePinRows, useSyncStatus } from "../../hooks";
import { useSharePdf } from "../../hooks/evidence";
import { useRoofHistory } from "../../hooks/weather";
import { t } from "../../i18n";
import { Button } from "../forms";
import { ListGroup, Section } from "../layout";
import { CaseRow } from "./CaseRow";

type PinEvidenceProps = { pin: Door & { id: string } };

/** The roof's storm history to share, and for an admin its cases. */
export function PinEvidence({ pin }: PinEvidenceProps): ReactNode {
  const navigation = useNavigation();
  const { isAdmin } = useMember();
  const { rows } = usePinRows("evidenceCases", pin.id);
  const { storms, isLoading } = useRoofHistory(pin);
  const { share, isBusy } = useSharePdf();
  const entries = storms.flatMap(({ evidence }) => evidence.slice(0, 1));
  // An empty history may only mean that the phone could not load it.
  const { connection, isRefused } = useSyncStatus();
  const isCurrent = connection === "online" && !isRefused;
  return (
    <Section title={t("evidence.section")}>
      <Button
        kind="secondary"
        icon="share-variant-outline"
        label={t("evidence.shareHistory")}
        busy={isBusy || isLoading}
        disabled={entries.length === 0 && !isCurrent}
        onPress={() =>
          share({ title: t("evidence.pdf.history"), door: pin, entries })
        }
      />
      {rows.length > 0 && (
        <ListGroup>
          {rows.map((saved) => (
            <CaseRow key={saved.id} saved={saved} />
          ))}
        </ListGroup>
      )}
      {isAdmin && (
        <Button
          kind="secondary"
          icon="folder-plus-outline"
          label={t("evidence.list.add")}
          onPress={() => navigation.navigate("EvidenceCase", { pinId: pin.id })}
        />
      )}
    </Section>
  );
}
