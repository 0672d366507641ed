import { HISTORY_DAYS } from "@hailstep/storms";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Chip,
  Disclaimer,
  EmptyState,
  List,
  OnceFetched,
  Row,
  Screen,
  Section,
  Stack,
} from "../components";
import { StaleNotice } from "../components/weather";
import { StormRow } from "../components/weather/StormRow";
import { WatchAreaSummary } from "../components/weather/WatchAreaSummary";
import { Space } from "../constants";
import { useIsLacking, useRows } from "../hooks";
import { useStorms } from "../hooks/weather";
import { t } from "../i18n";

/** A phone is never sent the whole country's year. */
const NATIONAL_DAYS = 90;
const PERIODS = [7, 30, NATIONAL_DAYS, HISTORY_DAYS];

export function StormsScreen(): ReactNode {
  const areas = useRows("watchAreas");
  const [where, setWhere] = useState<"watched" | "anywhere">("watched");
  const [period, setPeriod] = useState(HISTORY_DAYS);
  const hasAreas = areas.rows.length > 0;
  const isWatched = areas.isLoading || (hasAreas && where === "watched");
  const longest = isWatched ? HISTORY_DAYS : NATIONAL_DAYS;
  const days = Math.min(period, longest);
  const { storms, isLoading } = useStorms(isWatched ? areas.rows : null, days);
  const lacksAreas = useIsLacking("watchAreas") || areas.isLoading;
  if (lacksAreas && !hasAreas) {
    return (
      <Screen>
        <OnceFetched isLoading table="watchAreas" />
      </Screen>
    );
  }

  const header = (
    <Stack style={[styles.header, !hasAreas && { paddingTop: Space.s }]}>
      <WatchAreaSummary areas={areas.rows} />
      {hasAreas ? (
        <Row wrap role="radiogroup" aria-label={t("weather.storms.where")}>
          {(["watched", "anywhere"] as const).map((value) => (
            <Chip
              key={value}
              label={t(`weather.storms.${value}`)}
              selected={value === where}
              onPress={() => setWhere(value)}
            />
          ))}
        </Row>
      ) : (
        <Section title={t("weather.storms.anywhere")} />
      )}
      <Row wrap role="radiogroup" aria-label={t("weather.storms.period")}>
        {PERIODS.filter((count) => count <= longest).map((count) => (
          <Chip
            key={count}
            label={t(
              `weather.storms.${count < HISTORY_DAYS ? "days" : "year"}`,
              { count },
            )}
            selected={count === days}
            onPress={() => setPeriod(count)}
          />
        ))}
      </Row>
      <StaleNotice />
    </Stack>
  );
  const none = (
    <OnceFetched table="storms" isLoading={isLoading}>
      <EmptyState
        title={t("weather.storms.none.title")}
        message={t("weather.storms.none.message")}
      />
    </OnceFetched>
  );

  return (
    <Screen scrolls={false}>
      <List
        data={storms}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StormRow storm={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={none}
        ListFooterComponent={
          <View style={styles.footer}>
            <Disclaimer />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Space.l, paddingBottom: Space.m },
  footer: { padding: Space.l },
});
