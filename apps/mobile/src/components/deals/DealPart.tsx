import type { Deal } from "@hailstep/domain";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { wordDetail } from "../../lib/deals/Wording";
import { Button, IconButton } from "../forms";
import { Panel, Section } from "../layout";
import { DetailFacts } from "./DetailFacts";

const NAMES = {
  contact: ["contactName", "contactPhone", "contactEmail"],
  job: ["value", "appointmentAt", "roofType", "roofAge", "lostReason"],
  claim: ["insurer", "claimNumber", "dateOfLoss", "adjusterAt"],
} as const;
export type PartName = keyof typeof NAMES;

type DealPartProps = { deal: Deal; part: PartName; onEdit?(): void };

/** One group of a deal's details, which are edited together. */
export function DealPart({ deal, part, onEdit }: DealPartProps): ReactNode {
  const isFilled = NAMES[part].some((name) => wordDetail(deal, name));
  if (!isFilled && !onEdit) return null;
  const edit = isFilled && onEdit && (
    <IconButton
      icon="pencil-outline"
      label={t(`deals.parts.${part}.edit`)}
      onPress={onEdit}
    />
  );
  return (
    <Section title={t(`deals.parts.${part}.title`)} aside={edit}>
      {!isFilled && onEdit ? (
        <Button
          kind="secondary"
          icon="plus"
          label={t(`deals.parts.${part}.add`)}
          onPress={onEdit}
        />
      ) : (
        <Panel>
          <DetailFacts details={deal} names={NAMES[part]} />
        </Panel>
      )}
    </Section>
  );
}
