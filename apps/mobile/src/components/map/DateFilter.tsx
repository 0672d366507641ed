import { withEnd } from "@hailstep/domain";
import type { DayRange } from "@hailstep/domain";
import { mapValues } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { useServices } from "../../hooks";
import { t } from "../../i18n";
import { formatDay, localDay } from "../../lib/Format";
import { MAX_DAYS_BACK, periodOf } from "../../lib/map/Filters";
import { filterWeather, useFilters } from "../../stores/Filters";
import { Button, ButtonRow, Choice, DayPicker } from "../forms";

const SPANS = [7, 30, 90, MAX_DAYS_BACK];
const CHOSEN = 0;

export function DateFilter(): ReactNode {
  const { now } = useServices();
  const dates = useFilters(({ weather }) => weather.dates);
  const [picking, setPicking] = useState<keyof DayRange | null>(null);
  const daysOf = (span: typeof dates): DayRange =>
    mapValues(periodOf(span, now()), (time) => localDay(time));
  const days = daysOf(dates);
  const limits = daysOf(MAX_DAYS_BACK);
  const isChosen = typeof dates !== "number";

  function pick(day: string): void {
    filterWeather({ dates: withEnd(days, picking ?? "from", day) });
    setPicking(null);
  }

  return (
    <>
      <Choice
        label={t("map.filters.dates")}
        options={[
          ...SPANS.map((value) => ({
            value,
            label: t("map.filters.days", { count: value }),
          })),
          { value: CHOSEN, label: t("map.filters.chooseDates") },
        ]}
        value={isChosen ? CHOSEN : dates}
        onChange={(span) =>
          filterWeather({ dates: span === CHOSEN ? days : span })
        }
      />
      {isChosen && (
        <ButtonRow>
          {(["from", "to"] as const).map((end) => (
            <Button
              key={end}
              kind={picking === end ? "primary" : "secondary"}
              label={t(`map.filters.${end}`, {
                date: formatDay(days[end]),
              })}
              onPress={() => setPicking(picking === end ? null : end)}
            />
          ))}
        </ButtonRow>
      )}
      {isChosen && picking && (
        <DayPicker
          key={picking}
          day={days[picking]}
          earliest={limits.from}
          latest={limits.to}
          onChange={pick}
        />
      )}
    </>
  );
}
