import { CELL_SPAN_MILES, MAX_STOPS, isDueAKnock } from "@hailstep/domain";
import type { CellCount, Pin } from "@hailstep/domain";
import { padBounds } from "@hailstep/geo";
import { REPORT_REACH_MILES, bestSignals, pointsUnder } from "@hailstep/storms";
import type { Signal, Storm } from "@hailstep/storms";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import type { ReactNode } from "react";
import { ListGroup, ListRow, Sheet } from "..";
import { useMember } from "../../hooks";
import { useLikelyPins } from "../../hooks/weather/useLikelyPins";
import { t } from "../../i18n";
import { workName } from "../../lib/weather";
import { RouteOffer } from "./RouteOffer";

type CanvassSheetProps = {
  storm: Storm;
  signals: readonly Signal[];
  /** The offer to pin every house under it. */
  pinning: ReactNode;
  onClose(): void;
};

export function CanvassSheet({
  storm,
  signals,
  pinning,
  onClose,
}: CanvassSheetProps): ReactNode {
  const navigation = useNavigation();
  const { isAdmin } = useMember();
  const box = useMemo(
    () => padBounds(storm.bounds, REPORT_REACH_MILES),
    [storm],
  );
  const rate = useCallback(
    (cells: CellCount[]) => {
      const best = bestSignals(
        signals,
        pointsUnder(signals, cells, CELL_SPAN_MILES),
      );
      return Array.from(best, ([cell, { score }]) => ({ cell, score }));
    },
    [signals],
  );
  const isDue = useCallback(
    (pin: Pin) => isDueAKnock(pin, storm.occurredAt),
    [storm],
  );
  const { pins, ...state } = useLikelyPins(box, rate, MAX_STOPS, isDue);
  const found = useMemo(() => {
    const best = bestSignals(signals, pointsUnder(signals, pins.filter(isDue)));
    return Array.from(best, ([pin, { score }]) => ({ pin, score }));
  }, [signals, pins, isDue]);

  return (
    <Sheet title={t("weather.storm.canvass")} onClose={onClose}>
      <RouteOffer
        found={found}
        around={box}
        pinning={pinning}
        most={MAX_STOPS}
        {...state}
        name={workName(storm)}
        onLeave={onClose}
      />
      {isAdmin && storm.radarInches !== null && (
        <ListGroup>
          <ListRow
            icon="vector-polygon"
            title={t("weather.storm.split")}
            detail={t("weather.storm.splitHint")}
            onPress={() => {
              onClose();
              navigation.navigate("SplitStorm", { stormId: storm.id });
            }}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
