import { MAX_STOPS, isDueAKnock } from "@hailstep/domain";
import { padBounds } from "@hailstep/geo";
import { REPORT_REACH_MILES, bestSignals, pointsUnder } from "@hailstep/storms";
import type { Signal, Storm } from "@hailstep/storms";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { ListGroup, ListRow, Sheet } from "..";
import { useMember } from "../../hooks";
import { usePinsIn } from "../../hooks/pins";
import { t } from "../../i18n";
import { workName } from "../../lib/weather";
import { RouteOffer } from "./RouteOffer";

type CanvassSheetProps = {
  storm: Storm;
  signals: readonly Signal[];
  onClose(): void;
};

export function CanvassSheet({
  storm,
  signals,
  onClose,
}: CanvassSheetProps): ReactNode {
  const navigation = useNavigation();
  const { isAdmin } = useMember();
  const { rows, isLoading } = usePinsIn(
    padBounds(storm.bounds, REPORT_REACH_MILES),
  );
  const found = useMemo(() => {
    if (isLoading) return [];
    const due = rows.filter((pin) => isDueAKnock(pin, storm.occurredAt));
    const best = bestSignals(signals, pointsUnder(signals, due));
    return Array.from(best, ([pin, { score }]) => ({ pin, score }));
  }, [storm, signals, rows, isLoading]);

  return (
    <Sheet title={t("weather.storm.canvass")} onClose={onClose}>
      <RouteOffer
        found={found}
        most={MAX_STOPS}
        isLoading={isLoading}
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
