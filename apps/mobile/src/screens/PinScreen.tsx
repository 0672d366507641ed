import { doorOf } from "@hailstep/domain";
import type { Outcome } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, ButtonRow, IconButton, Row, Screen } from "../components";
import { AddressSuggestion } from "../components/addresses";
import { EraseHomeowner } from "../components/company";
import { PinDeals } from "../components/deals";
import { PinEvidence } from "../components/evidence";
import { PinFollowUps } from "../components/followUps";
import { PinPhotos } from "../components/photos";
import {
  DoNotKnockNotice,
  MissingPin,
  PinContact,
  PinSummary,
  PinUpkeep,
} from "../components/pins";
import { OutcomeSheet, VisitHistory } from "../components/visits";
import { RoofHistory } from "../components/weather";
import { usePin } from "../hooks/pins";
import { t } from "../i18n";
import { navigateTo } from "../lib/Links";
import type { ScreenProps } from "../navigation/Routes";

export function PinScreen({
  route,
  navigation,
}: ScreenProps<"Pin">): ReactNode {
  const { pinId } = route.params;
  const { pin, isLoading } = usePin(pinId);
  const [logging, setLogging] = useState<{ outcome?: Outcome } | null>(null);
  if (!pin) return <MissingPin isLoading={isLoading} />;
  // At a door that has been knocked, what was said matters more than the weather.
  const isNew = pin.status === "new";

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            kind="secondary"
            icon="navigation-variant-outline"
            label={t("common.navigate")}
            onPress={() => navigateTo(pin)}
          />

          <Button label={t("visits.log")} onPress={() => setLogging({})} />
        </ButtonRow>
      }
    >
      <DoNotKnockNotice pin={pin} />
      <PinSummary pin={pin} />
      <AddressSuggestion pin={pin} />
      <Row style={{ alignItems: "stretch" }}>
        <Button
          fill
          kind="secondary"
          icon="calendar-plus"
          label={t("pins.createAppointment")}
          onPress={() => setLogging({ outcome: "appointment" })}
        />
        <IconButton
          raised
          icon="camera-outline"
          label={t("photos.title")}
          onPress={() => navigation.navigate("Photos", { pinId })}
        />
      </Row>
      <PinDeals pinId={pinId} />
      <PinContact pin={pin} />
      {isNew && <RoofHistory point={pin} />}
      <PinFollowUps pinId={pinId} />
      <VisitHistory pinId={pinId} />
      {!isNew && <RoofHistory point={pin} />}
      <PinPhotos pinId={pinId} />
      <PinEvidence pin={pin} />
      <PinUpkeep pin={pin} />
      <EraseHomeowner pinId={pinId} />
      {logging && (
        <OutcomeSheet
          pinId={pinId}
          door={doorOf(pin)}
          initialOutcome={logging.outcome}
          onClose={() => setLogging(null)}
        />
      )}
    </Screen>
  );
}
