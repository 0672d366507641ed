import type { ReactNode } from "react";
import { Callout, Missing, Screen } from "../components";
import {
  DealLinks,
  DealNotes,
  DealPart,
  DealSummary,
  StageButtons,
  StageHistory,
} from "../components/deals";
import { PinEvidence } from "../components/evidence";
import { PinPhotos } from "../components/photos";
import { RoofHistory } from "../components/weather";
import { useMember, useRow } from "../hooks";
import { useDeal } from "../hooks/deals";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

export function DealScreen(props: ScreenProps<"Deal">): ReactNode {
  const { navigation, route } = props;
  const { pinId } = route.params;
  const { deal, isLoading, mayEdit } = useDeal(route.params);
  const { isAdmin } = useMember();
  const pin = useRow("pins", pinId);
  const isHidden = !isAdmin && !pin.row && !pin.isLoading;
  if (!deal)
    return (
      <Missing
        table="deals"
        title={t("deals.deal.gone")}
        isLoading={isLoading}
      />
    );

  return (
    <Screen footer={mayEdit && <StageButtons deal={deal} />}>
      <DealSummary deal={deal} />
      <DealLinks deal={deal} />
      {(["contact", "job", "claim"] as const).map((part) => {
        const edit = (): void =>
          navigation.navigate("EditDeal", { ...route.params, part });
        const onEdit = mayEdit ? edit : undefined;
        return <DealPart key={part} deal={deal} part={part} onEdit={onEdit} />;
      })}
      {pin.row && <PinPhotos {...route.params} />}
      {isHidden && <Callout tone="muted" text={t("deals.deal.noPhotos")} />}
      <DealNotes deal={deal} />
      <RoofHistory point={deal.door} />
      <PinEvidence pin={{ ...deal.door, id: pinId }} />
      <StageHistory deal={deal} />
    </Screen>
  );
}
