import type { Pin } from "@hailstep/domain";
import { centreOf, haversineMiles, isInBounds } from "@hailstep/geo";
import type { Bounds, LatLng } from "@hailstep/geo";
import { sortBy } from "es-toolkit";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Space } from "../../constants";
import { usePalette } from "../../hooks";
import type { PinLayer, Selecting } from "../../hooks/map";
import { t } from "../../i18n";
import { formatMiles } from "../../lib/Format";
import { countOfPins } from "../../lib/map/PinMarkers";
import { EmptyState, OnceFetched } from "../feedback";
import { Button } from "../forms";
import { List, Row, Text } from "../layout";
import { FilterButton } from "./FilterButton";
import { PinChoice } from "./PinChoice";

type PinListProps = {
  layer: PinLayer;
  bounds: Bounds;
  position: LatLng | null;
  selecting: Selecting;
  onPress(pin: Pin): void;
};

/** The pins that the map shows, nearest first. */
export function PinList(props: PinListProps): ReactNode {
  const { layer, bounds, position, selecting } = props;
  const backgroundColor = usePalette().ground;
  const { pinsIn } = layer;
  // Fixed when the list opens, so that rows never swap under a walking thumb.
  const [origin] = useState(
    position && isInBounds(bounds, position) ? position : centreOf(bounds),
  );
  const pins = useMemo(() => {
    const found = pinsIn(bounds).map((pin) => ({
      pin,
      miles: haversineMiles(origin, pin),
    }));
    return sortBy(found, ["miles"]).map(({ pin }) => pin);
  }, [pinsIn, bounds, origin]);
  const empty = layer.isTotals ? "far" : "empty";

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Row wrap style={styles.head}>
        <FilterButton />
        {selecting.chosen && pins.length > 0 ? (
          <Button
            kind="plain"
            label={t("map.select.all")}
            onPress={() => selecting.add(pins)}
          />
        ) : (
          <Text variant="heading">{countOfPins(layer.count)}</Text>
        )}
      </Row>
      <List
        data={pins}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PinChoice
            pin={item}
            chosen={selecting.chosen}
            figure={
              position ? formatMiles(haversineMiles(position, item)) : undefined
            }
            onPress={props.onPress}
          />
        )}
        ListEmptyComponent={
          <OnceFetched table="pins" isLoading={layer.isLoading}>
            <EmptyState
              title={t(`map.list.${empty}.title`)}
              message={t(`map.list.${empty}.message`)}
            />
          </OnceFetched>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    ...Column,
    justifyContent: "space-between",
    padding: Space.s,
    paddingRight: Space.l,
  },
});
