import type { DayRange, Report } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Row, Swatch, Text } from "..";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import { formatAs, formatCount, formatDay } from "../../lib/Format";
import { bestHour, doorSeries, hourSeries } from "../../lib/reports/Series";
import { formatDoors, formatShare } from "../../lib/reports/Wording";
import { BarChart } from "./BarChart";
import { Chart } from "./Chart";

type DoorsByDayProps = { report: Report; range: DayRange };

export function DoorsByDay({ report, range }: DoorsByDayProps): ReactNode {
  const series = doorSeries(report, range);
  if (!series) return null;
  const { isByWeek, doors } = series;
  const counts = doors.map(([, count]) => count);
  return (
    <Chart title={t(isByWeek ? "reports.days.byWeek" : "reports.days.title")}>
      <BarChart
        bars={doors.map(([day, value]) => ({
          value,
          reading: formatDoors(value),
          label: isByWeek
            ? t("reports.days.weekOf", { day: formatDay(day) })
            : formatDay(day, "EEE, PP"),
        }))}
        featured={counts.lastIndexOf(Math.max(...counts))}
        axis={[formatDay(range.from), formatDay(range.to)]}
      />
    </Chart>
  );
}

function formatHour(hour: number): string {
  return formatAs(new Date(2000, 0, 1, hour), "p");
}

type OpeningHoursProps = { report: Report };

export function OpeningHours({ report }: OpeningHoursProps): ReactNode {
  const palette = usePalette();
  const hours = hourSeries(report);
  const best = bestHour(hours);
  if (!best) return null;
  const bars = hours.map(({ hour, opened, knocks }) => ({
    label: formatHour(hour),
    value: opened,
    whole: knocks,
    reading: t("reports.hours.reading", {
      share: formatShare(opened / knocks),
      opened: formatCount(opened),
      knocks: formatCount(knocks),
    }),
  }));
  return (
    <Chart title={t("reports.hours.title")}>
      <BarChart
        bars={bars}
        featured={hours.indexOf(best)}
        axis={[0, -1].map((end) => bars.at(end)?.label ?? "")}
      />
      <Row aria-hidden wrap>
        <Swatch colour={palette.chalk} />
        <Text variant="caption">{t("reports.hours.opened")}</Text>
        <Swatch colour={palette.edge} />
        <Text variant="caption">{t("common.outcome.no_answer")}</Text>
      </Row>
    </Chart>
  );
}
