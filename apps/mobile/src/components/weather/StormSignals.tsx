import { sizeBandsOf } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import { useNavigation } from "@react-navigation/native";
import { maxBy } from "es-toolkit";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { Button, ListGroup, ListRow, Section, Text } from "..";
import { t } from "../../i18n";
import { formatArea, formatMagnitude, reportsAmong } from "../../lib/weather";
import { SignalRow } from "./SignalRow";
import { SizeMark } from "./SizeMark";

const REPORTS_AT_FIRST = 6;

const spanOf = ({ bounds }: Signal): number =>
  bounds.north - bounds.south + bounds.east - bounds.west;

type StormSignalsProps = { signals: readonly Signal[] };

/** A storm's size bands and ground reports, each leading to its source. */
export function StormSignals({ signals }: StormSignalsProps): ReactNode {
  const navigation = useNavigation();
  const [most, setMost] = useState(REPORTS_AT_FIRST);
  const bands = useMemo(() => sizeBandsOf(signals).reverse(), [signals]);
  const reports = reportsAmong(signals);
  const open = (signal: Signal | undefined): void =>
    signal && navigation.navigate("Signal", { signalId: signal.id });

  return (
    <>
      {bands.length > 0 && (
        <Section title={t("weather.storm.bands")}>
          <ListGroup>
            {bands.map(({ inches, swaths, squareMiles }) => {
              const strength = { hazard: "hail", magnitude: inches } as const;
              return (
                <ListRow
                  key={inches}
                  leading={<SizeMark strength={strength} />}
                  title={t("weather.storm.band", {
                    size: formatMagnitude(strength),
                  })}
                  detail={formatArea(squareMiles)}
                  onPress={() => open(maxBy(swaths, spanOf))}
                />
              );
            })}
          </ListGroup>
        </Section>
      )}
      <Section title={t("weather.storm.reports")}>
        {reports.length === 0 && (
          <Text colour="muted">{t("weather.storm.noReports")}</Text>
        )}
        <ListGroup>
          {reports.slice(0, most).map((signal) => (
            <SignalRow
              key={signal.id}
              signal={signal}
              onPress={() => open(signal)}
            />
          ))}
        </ListGroup>
        {reports.length > most && (
          <Button
            kind="plain"
            label={t("weather.showAll", { count: reports.length })}
            onPress={() => setMost(Infinity)}
          />
        )}
      </Section>
    </>
  );
}
