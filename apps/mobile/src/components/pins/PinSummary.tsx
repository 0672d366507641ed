import { mayCorrect } from "@hailstep/domain";
import type { Pin } from "@hailstep/domain";
import { boundsOfPoints } from "@hailstep/geo";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Space } from "../../constants";
import { useMember } from "../../hooks";
import { useShowOnMap } from "../../hooks/map";
import { t } from "../../i18n";
import { formatCoordinate } from "../../lib/Format";
import { accuracyCircles } from "../../lib/map/Drawing";
import { formatFeet } from "../../lib/pins/Wording";
import { MapCanvas, StatusMark, pinMarker } from "../../map";
import { Callout, Tag } from "../feedback";
import { Button, IconButton } from "../forms";
import { Panel, Row, Stack, Text } from "../layout";

type PinSummaryProps = { pin: Pin };

/** The roof, its address and coordinate, and where things stand. */
export function PinSummary({ pin }: PinSummaryProps): ReactNode {
  const navigation = useNavigation();
  const member = useMember();
  const showOnMap = useShowOnMap();
  const roof = boundsOfPoints([pin]);

  return (
    <>
      <Panel style={styles.panel}>
        <MapCanvas
          height={120}
          movable={false}
          label={t("pins.roof")}
          fit={roof}
          circles={accuracyCircles(pin.id, pin)}
          markers={[pinMarker(pin)]}
        >
          <View style={styles.corner}>
            <IconButton
              raised
              icon="arrow-expand"
              label={t("pins.showOnMap")}
              onPress={() => showOnMap(roof)}
            />
          </View>
        </MapCanvas>
        <Stack gap="xs" style={styles.facts}>
          <Text
            selectable
            variant="title"
            colour={pin.address ? "ink" : "muted"}
          >
            {pin.address ?? t("pins.noAddress")}
          </Text>
          <Text selectable colour="muted">
            {formatCoordinate(pin)}
          </Text>
          <Row wrap>
            <StatusMark mark={pin.status} size={30} />
            <Text variant="heading">{t(`common.status.${pin.status}`)}</Text>
            {pin.wasCustomer && pin.status !== "customer" && (
              <Tag tone="good" icon="star" label={t("pins.pastCustomer")} />
            )}
            {pin.openFollowUps > 0 && (
              <Tag
                tone="chalk"
                icon="clock-outline"
                label={t("pins.followUp")}
              />
            )}
          </Row>
        </Stack>
      </Panel>
      {pin.accuracy !== null && (
        <Callout text={t("pins.rough", { feet: formatFeet(pin.accuracy) })}>
          {mayCorrect(member, pin) && (
            <Button
              kind="secondary"
              label={t("pins.moveOntoRoof")}
              onPress={() => navigation.navigate("MovePin", { pinId: pin.id })}
            />
          )}
        </Callout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0, overflow: "hidden" },
  corner: { position: "absolute", top: Space.s, right: Space.s },
  facts: { paddingHorizontal: Space.l, paddingVertical: Space.m },
});
