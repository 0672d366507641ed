import type { Territory } from "@hailstep/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../i18n";
import { MapColours, PIN_MARKS } from "../../lib/map/Marks";
import { clusterLook } from "../../lib/map/PinMarkers";
import { markName } from "../../lib/pins/Wording";
import { StatusMark } from "../../map";
import { MarkerFace } from "../../map/MarkerFace";
import { Row, Section, Sheet, Text } from "../layout";
import { WeatherLegend } from "../weather";
import { Swatch } from "..";

const MAX_TERRITORIES = 12;

type KeyProps = { label: string; half?: boolean; children: ReactNode };

function Key({ label, half, children }: KeyProps): ReactNode {
  return (
    <Row style={half && styles.half}>
      <View aria-hidden style={[styles.sign, !half && styles.wideSign]}>
        {children}
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

type LegendSheetProps = { territories: readonly Territory[]; onClose(): void };

export function LegendSheet({
  territories,
  onClose,
}: LegendSheetProps): ReactNode {
  return (
    <Sheet title={t("map.legend.title")} onClose={onClose}>
      <Section title={t("map.filters.pins")}>
        <Row wrap style={{ columnGap: 0 }}>
          {PIN_MARKS.map((mark) => (
            <Key key={mark} half label={markName(mark)}>
              <StatusMark mark={mark} />
            </Key>
          ))}
          <Key half label={t("pins.followUp")}>
            <StatusMark mark="interested" hasFollowUp />
          </Key>
        </Row>
        <Key label={t("map.legend.cluster")}>
          <MarkerFace look={clusterLook({ count: 12, flagged: 3 }, "left")} />
        </Key>
        <Key label={t("map.legend.house")}>
          <View style={[styles.dot, { backgroundColor: MapColours.white }]} />
        </Key>
        <Key label={t("map.legend.stop")}>
          <View style={[styles.dot, { backgroundColor: MapColours.line }]} />
        </Key>
        <Key label={t("map.myPosition")}>
          <MarkerFace look={{ kind: "position" }} />
        </Key>
      </Section>
      <Section title={t("map.filters.weather")}>
        <WeatherLegend />
      </Section>
      {territories.length > 0 && (
        <Section title={t("map.legend.territories")}>
          {territories.slice(0, MAX_TERRITORIES).map(({ id, name, colour }) => (
            <Key key={id} label={name}>
              <Swatch colour={colour} />
            </Key>
          ))}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: { minWidth: "50%", maxWidth: "100%" },
  label: { flexShrink: 1 },
  sign: { alignItems: "center" },
  wideSign: { minWidth: 48 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: MapColours.ink,
  },
});
