import { MAX_PLANNED } from "@hailstep/domain";
import { padBounds } from "@hailstep/geo";
import { pointsNear, scoreOf } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { Choice, Sheet } from "..";
import { usePinsIn } from "../../hooks/pins";
import { t } from "../../i18n";
import { formatMiles } from "../../lib/Format";
import { workName } from "../../lib/weather";
import { RouteOffer } from "./RouteOffer";

const DISTANCES = [1, 2, 5, 10];

type FindPinsSheetProps = {
  signal: Signal;
  within: number;
  onChange(within: number): void;
  onClose(): void;
};

export function FindPinsSheet({
  signal,
  within,
  onChange,
  onClose,
}: FindPinsSheetProps): ReactNode {
  const { rows, isLoading } = usePinsIn(padBounds(signal.bounds, within));
  const found = useMemo(
    () =>
      pointsNear(signal, isLoading ? [] : rows, within).map(
        ({ point, miles }) => ({
          pin: point,
          score: signal.kind === "warning" ? 0 : scoreOf(signal, miles).total,
        }),
      ),
    [signal, rows, isLoading, within],
  );
  return (
    <Sheet title={t("weather.find.title")} onClose={onClose}>
      <Choice
        label={t("weather.find.within")}
        options={DISTANCES.map((value) => ({
          value,
          label: formatMiles(value, 0),
        }))}
        value={within}
        onChange={onChange}
      />
      <RouteOffer
        found={found}
        most={MAX_PLANNED}
        isLoading={isLoading}
        name={workName(signal)}
        onLeave={onClose}
      />
    </Sheet>
  );
}
