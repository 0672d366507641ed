import type { WatchArea } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Callout, ListGroup, ListRow, Section, Text } from "..";
import { useMember } from "../../hooks";
import {
  USUAL_WATCH_MILES,
  useAddWatchArea,
} from "../../hooks/weather/useAddWatchArea";
import { t } from "../../i18n";
import { TownSearch } from "./TownSearch";

type WatchAreaSummaryProps = { areas: readonly WatchArea[] };

/** The team's watch areas in one row, or the one step that sets the first. */
export function WatchAreaSummary({ areas }: WatchAreaSummaryProps): ReactNode {
  const navigation = useNavigation();
  const { isAdmin } = useMember();
  const add = useAddWatchArea();

  if (areas.length > 0) {
    return (
      <ListGroup>
        <ListRow
          icon="map-marker-radius-outline"
          title={t("weather.watch.title")}
          detail={areas
            .map(({ name }) => name)
            .sort()
            .join(" · ")}
          onPress={() => navigation.navigate("WatchAreas")}
        />
      </ListGroup>
    );
  }
  return (
    <Section title={t(`weather.watch.${isAdmin ? "first" : "title"}`)}>
      {isAdmin ? (
        <>
          <Text>
            {t("weather.watch.firstHint", { miles: USUAL_WATCH_MILES })}
          </Text>
          <TownSearch onChoose={add} />
        </>
      ) : (
        <Callout text={t("weather.watch.askAdmin")} />
      )}
    </Section>
  );
}
