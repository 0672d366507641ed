import type { Deal } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, Callout, Missing, Screen, Section } from "../components";
import { DEAL_FIELDS } from "../components/deals";
import type { PartName } from "../components/deals";
import { useDeal, useDealForm } from "../hooks/deals";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

type PartFormProps = { deal: Deal; part: PartName };

function PartForm({ deal, part }: PartFormProps): ReactNode {
  const form = useDealForm(deal);
  const Fields = DEAL_FIELDS[part];
  const footer = (
    <>
      <Callout tone="bad" text={form.failure} />
      <Button
        label={t("common.save")}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Section title={t(`deals.parts.${part}.title`)} />
      <Fields deal={deal} control={form.control} />
    </Screen>
  );
}

export function EditDealScreen({ route }: ScreenProps<"EditDeal">): ReactNode {
  const { deal, isLoading } = useDeal(route.params);
  if (!deal)
    return (
      <Missing
        table="deals"
        title={t("deals.deal.gone")}
        isLoading={isLoading}
      />
    );
  return <PartForm deal={deal} part={route.params.part} />;
}
