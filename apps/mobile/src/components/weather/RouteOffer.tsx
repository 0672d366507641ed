import { MIN_STOPS, rankDoors } from "@hailstep/domain";
import type { Pin, ScoredPin } from "@hailstep/domain";
import { boundsOfPoints } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button, OnceFetched, Text } from "..";
import { useShowOnMap } from "../../hooks/map/useShowOnMap";
import { t } from "../../i18n";
import { formatCount } from "../../lib/Format";
import { selectPins } from "../../stores";
import { NoPinsYet } from "./NoPinsYet";

type RouteOfferProps = {
  found: readonly ScoredPin[];
  /** Where they were looked for. */
  around: Bounds;
  /** Shown where none was found. */
  pinning?: ReactNode;
  isLoading: boolean;
  /** Whether there are more than were found. */
  isPartial: boolean;
  most: number;
  /** Suggested for the route. */
  name: string;
  onLeave(): void;
};

/** Counts the pins that were found, and selects the best of them for a route. */
export function RouteOffer({
  found,
  around,
  pinning,
  isLoading,
  isPartial,
  most,
  name,
  onLeave,
}: RouteOfferProps): ReactNode {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const doors = found.filter(({ pin }) => !pin.doNotKnock);
  const count = doors.length;

  if (isLoading || count === 0) {
    return (
      <OnceFetched table="pins" isLoading={isLoading}>
        <NoPinsYet around={around} onLeave={onLeave}>
          {pinning}
        </NoPinsYet>
      </OnceFetched>
    );
  }

  function select(): Pin[] {
    const best = rankDoors(doors, most);
    selectPins(best.map(({ id }) => id));
    onLeave();
    return best;
  }

  return (
    <>
      <Text variant="heading">
        {t("weather.find.count", {
          count,
          pins: formatCount(count) + (isPartial ? "+" : ""),
        })}
      </Text>
      {count > most && (
        <Text colour="muted">
          {t("weather.find.best", { most: formatCount(most) })}
        </Text>
      )}
      {count >= MIN_STOPS && (
        <Button
          icon="map-marker-path"
          label={t("weather.find.route")}
          onPress={() => {
            select();
            navigation.navigate("RouteBuilder", { name });
          }}
        />
      )}
      <Button
        kind="plain"
        label={t("weather.find.select")}
        onPress={() => showOnMap(boundsOfPoints(select()))}
      />
    </>
  );
}
