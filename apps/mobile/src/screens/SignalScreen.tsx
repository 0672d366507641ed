import { NEARBY_MILES } from "@hailstep/storms";
import { useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  Callout,
  Disclaimer,
  Row,
  Screen,
  Stack,
  Tag,
  Text,
} from "../components";
import { StaleNotice } from "../components/weather";
import { FindPinsSheet } from "../components/weather/FindPinsSheet";
import { Lineage } from "../components/weather/Lineage";
import { NotOnPhone } from "../components/weather/NotOnPhone";
import { ScoreParts, SignalFacts } from "../components/weather/SignalFacts";
import { SignalsMap } from "../components/weather/SignalsMap";
import { useSignalsById } from "../hooks/weather";
import { t } from "../i18n";
import { signalLabels, signalTitle, signalWhen } from "../lib/weather";
import type { ScreenProps } from "../navigation/Routes";

export function SignalScreen({
  route,
  navigation,
}: ScreenProps<"Signal">): ReactNode {
  const { signalId, miles } = route.params;
  const { signals, isLoading } = useSignalsById([signalId]);
  const [within, setWithin] = useState(NEARBY_MILES);
  const [isFinding, setIsFinding] = useState(false);
  const signal = signals.find(({ id }) => id === signalId);
  if (!signal) return <NotOnPhone table="stormSignals" isLoading={isLoading} />;

  const { place, retired, replacedBy, stormId } = signal;
  const footer = (
    <>
      <Text centred variant="caption" colour="muted">
        {t("weather.signal.caution")}
      </Text>
      <Button
        label={t("weather.signal.findPins", { count: within })}
        onPress={() => setIsFinding(true)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack>
        <Text role="heading" variant="display">
          {signalTitle(signal)}
        </Text>
        {place && <Text variant="heading">{t("weather.near", { place })}</Text>}
        <Text colour="muted">{signalWhen(signal)}</Text>
        <Row wrap gap="xs">
          {signalLabels(signal).map((label) => (
            <Tag key={label} label={label} />
          ))}
        </Row>
      </Stack>
      {retired && (
        <Callout tone="caution" text={t(`weather.signal.${retired}`)}>
          {replacedBy && (
            <Button
              kind="secondary"
              label={t("weather.signal.openNewer")}
              onPress={() =>
                navigation.push("Signal", { signalId: replacedBy })
              }
            />
          )}
        </Callout>
      )}
      {signal.isSample && <Callout text={t("weather.signal.sample")} />}
      <StaleNotice />
      <SignalsMap signals={[signal]} bounds={signal.bounds} />
      <SignalFacts signal={signal} />
      {stormId && !retired && (
        <Button
          kind="secondary"
          icon="weather-hail"
          label={t("weather.signal.wholeStorm")}
          onPress={() =>
            navigation.navigate("Storm", { stormId }, { pop: true })
          }
        />
      )}
      <ScoreParts signal={signal} miles={miles} />
      <Lineage signal={signal} />
      <Disclaimer />
      {isFinding && (
        <FindPinsSheet
          signal={signal}
          within={within}
          onChange={setWithin}
          onClose={() => setIsFinding(false)}
        />
      )}
    </Screen>
  );
}
