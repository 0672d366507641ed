import { centreOf, padBounds } from "@hailstep/geo";
import type { Bounds } from "@hailstep/geo";
import { REPORT_REACH_MILES } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "..";
import { Space } from "../../constants";
import { useShowOnMap } from "../../hooks/map/useShowOnMap";
import { t } from "../../i18n";
import {
  reportMarkers,
  reportsAmong,
  shapesFitting,
  signalColour,
} from "../../lib/weather";
import { MapCanvas } from "../../map";

/** The strongest reports show their size, and the next are dots. More hide the swath. */
const LABELLED = 2;
const DRAWN = 20;

type SignalsMapProps = { signals: readonly Signal[]; bounds: Bounds };

/** A picture of signals within a page, which leads to the same place on the Map. */
export function SignalsMap({ signals, bounds }: SignalsMapProps): ReactNode {
  const showOnMap = useShowOnMap();
  const box = padBounds(bounds, REPORT_REACH_MILES);
  const reports = reportsAmong(signals);
  const dots = reports.slice(LABELLED, DRAWN).map((report) => ({
    ...centreOf(report.bounds),
    id: report.id,
    colour: signalColour(report).fill,
  }));
  return (
    <View style={styles.frame}>
      <MapCanvas
        fit={box}
        height={200}
        movable={false}
        shapes={shapesFitting(signals, box)}
        dots={dots}
        markers={reportMarkers(reports.slice(0, LABELLED))}
        onPress={() => showOnMap(box)}
      >
        <View style={styles.corner}>
          <IconButton
            raised
            icon="arrow-expand"
            label={t("weather.showOnMap")}
            onPress={() => showOnMap(box)}
          />
        </View>
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -Space.l },
  corner: { position: "absolute", top: Space.s, right: Space.s },
});
