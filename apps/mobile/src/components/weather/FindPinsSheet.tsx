import { CELL_SPAN_MILES, MAX_PLANNED, MAX_STOPS } from "@hailstep/domain";
import type { CellCount } from "@hailstep/domain";
import { padBounds } from "@hailstep/geo";
import { pointsNear, scoreOf } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import { useCallback, useMemo, useState } from "react";
import type { ReactNode } from "react";
import { Button, Choice, Sheet } from "..";
import { useLikelyPins } from "../../hooks/weather/useLikelyPins";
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
  const box = useMemo(() => padBounds(signal.bounds, within), [signal, within]);
  const rate = useCallback(
    (cells: CellCount[]) =>
      pointsNear(signal, cells, within + CELL_SPAN_MILES).map(
        ({ point, miles }) => ({ cell: point, score: -miles }),
      ),
    [signal, within],
  );
  // A whole crew's doors take a while to fetch, so one route's come first.
  const [sought, setSought] = useState(MAX_STOPS);
  const { pins, ...state } = useLikelyPins(box, rate, sought);
  const found = useMemo(
    () =>
      pointsNear(signal, pins, within).map(({ point, miles }) => ({
        pin: point,
        score: signal.kind === "warning" ? 0 : scoreOf(signal, miles).total,
      })),
    [signal, pins, within],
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
        around={box}
        most={MAX_PLANNED}
        {...state}
        name={workName(signal)}
        onLeave={onClose}
      />
      {state.isPartial && !state.isLoading && sought < MAX_PLANNED && (
        <Button
          kind="plain"
          label={t("weather.find.more")}
          onPress={() => setSought(MAX_PLANNED)}
        />
      )}
    </Sheet>
  );
}
