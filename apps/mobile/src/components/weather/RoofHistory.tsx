import type { LatLng } from "@hailstep/geo";
import { NEARBY_MILES } from "@hailstep/storms";
import type { RoofStorm } from "@hailstep/storms";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, IconButton, ListGroup, NoneLine, Section, Text } from "..";
import { Space } from "../../constants";
import { useRoofHistory } from "../../hooks/weather";
import { t } from "../../i18n";
import { SignalRow } from "./SignalRow";
import { StaleNotice } from "./StaleNotice";

const SHOWN_AT_FIRST = 5;

/** One storm as its best evidence, which opens to show the rest. */
function StormEvidence({ evidence }: RoofStorm): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const count = evidence.length - 1;
  const toggle = count > 0 && (
    <IconButton
      icon={isOpen ? "chevron-up" : "chevron-down"}
      label={t(isOpen ? "weather.roof.fewer" : "weather.roof.more", { count })}
      onPress={() => setIsOpen(!isOpen)}
    />
  );
  return evidence
    .slice(0, isOpen ? undefined : 1)
    .map(({ signal, miles }, index) => (
      <View key={signal.id} style={index > 0 && { marginLeft: Space.xl }}>
        <SignalRow
          signal={signal}
          miles={miles}
          actions={index === 0 && toggle}
          onPress={() =>
            navigation.navigate("Signal", { signalId: signal.id, miles })
          }
        />
      </View>
    ));
}

type RoofHistoryProps = { point: LatLng };

export function RoofHistory({ point }: RoofHistoryProps): ReactNode {
  const { storms, isLoading } = useRoofHistory(point);
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const isEmpty = storms.length === 0;
  return (
    <Section title={t("weather.roof.title")}>
      <StaleNotice />
      {!isEmpty && (
        <ListGroup>
          {storms.slice(0, most).map((storm) => (
            <StormEvidence key={storm.id} {...storm} />
          ))}
        </ListGroup>
      )}
      {storms.length > most && (
        <Button
          kind="plain"
          label={t("weather.showAll", { count: storms.length })}
          onPress={() => setMost(Infinity)}
        />
      )}
      {isEmpty ? (
        <NoneLine
          table="stormSignals"
          isLoading={isLoading}
          text={t("weather.roof.none", { miles: NEARBY_MILES })}
        />
      ) : (
        <Text variant="caption" colour="muted">
          {t("weather.roof.caution", {
            miles: NEARBY_MILES,
          })}
        </Text>
      )}
    </Section>
  );
}
