import { useEffect, useMemo, useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  Callout,
  Disclaimer,
  OnceFetched,
  Screen,
  Section,
  Stack,
  Text,
} from "../components";
import { PinEveryHouse } from "../components/addresses";
import { StaleNotice } from "../components/weather";
import { CanvassSheet } from "../components/weather/CanvassSheet";
import { NotOnPhone } from "../components/weather/NotOnPhone";
import { SignalsMap } from "../components/weather/SignalsMap";
import { StormDoorCounts, StormTags } from "../components/weather/StormFacts";
import { StormSignals } from "../components/weather/StormSignals";
import { useStorm, useStormSignals } from "../hooks/weather";
import { t } from "../i18n";
import {
  placeOf,
  stormDate,
  stormStrength,
  upTo,
  workName,
} from "../lib/weather";
import { groundUnder } from "../lib/weather/Ground";
import type { ScreenProps } from "../navigation/Routes";

export function StormScreen({
  route,
  navigation,
}: ScreenProps<"Storm">): ReactNode {
  const { stormId } = route.params;
  const { storm, isLoading } = useStorm(stormId);
  const { signals, isLoading: areLoading } = useStormSignals(stormId);
  const [isCanvassing, setIsCanvassing] = useState(false);
  const ground = useMemo(() => groundUnder(signals), [signals]);

  const heirId = storm?.replacedBy;
  useEffect(() => {
    if (heirId) navigation.setParams({ stormId: heirId });
  }, [navigation, heirId]);

  if (!storm || heirId)
    return <NotOnPhone table="storms" isLoading={isLoading || !!heirId} />;
  const hasSignals = signals.length > 0;
  const closeSheet = (): void => setIsCanvassing(false);
  const pinning = ground && (
    <PinEveryHouse area={ground} name={workName(storm)} onLeave={closeSheet} />
  );
  return (
    <Screen
      footer={
        <Button
          label={t("weather.storm.canvass")}
          disabled={!hasSignals}
          onPress={() => setIsCanvassing(true)}
        />
      }
    >
      <Stack>
        <Text role="heading" variant="display">
          {placeOf(storm)}
        </Text>
        <Text variant="heading">{upTo(stormStrength(storm))}</Text>
        <Text colour="muted">{stormDate(storm)}</Text>
        <StormTags storm={storm} />
      </Stack>
      <StaleNotice />
      <SignalsMap signals={signals} bounds={storm.bounds} />
      {hasSignals ? (
        <>
          <Section title={t("weather.storm.ours")}>
            <Stack gap="xs">
              <StormDoorCounts storm={storm} />
              <Text variant="caption" colour="muted">
                {t("weather.storm.under")}
              </Text>
            </Stack>
            {pinning}
          </Section>
          <StormSignals signals={signals} />
        </>
      ) : (
        <OnceFetched table="stormSignals" isLoading={areLoading}>
          <Callout
            tone="caution"
            text={t(
              storm.isRetired
                ? "weather.storm.gone"
                : "weather.missing.message",
            )}
          />
        </OnceFetched>
      )}
      <Disclaimer />
      {isCanvassing && (
        <CanvassSheet
          storm={storm}
          signals={signals}
          pinning={pinning}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
