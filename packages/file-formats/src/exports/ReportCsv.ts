import { leaderboard, winRate } from "@hailstep/domain";
import type { Figures, Report, ReportFilter } from "@hailstep/domain";
import { sortBy } from "es-toolkit";
import { csvHeader, csvLines, csvRows } from "./Csv";
import type { Columns, Names } from "./Csv";

type Line = Figures & ReportFilter & { group: string; name: string };

const COLUMNS: Columns<Line> = {
  Group: ({ group }) => group,
  Name: ({ name }) => name,
  From: ({ from }) => from,
  To: ({ to }) => to,
  "Doors Knocked": ({ doors }) => doors,
  "No Answer": ({ outcomes }) => outcomes.no_answer,
  "Not Interested": ({ outcomes }) => outcomes.not_interested,
  Interested: ({ outcomes }) => outcomes.interested,
  "Come Back": ({ outcomes }) => outcomes.come_back,
  Appointments: ({ outcomes }) => outcomes.appointment,
  Won: ({ deals }) => deals.won,
  Lost: ({ deals }) => deals.lost,
  "Win Rate": (figures) => {
    const rate = winRate(figures);
    return rate === null ? null : `${(rate * 100).toFixed(1)}%`;
  },
  "Won Value": ({ cents }) => cents.won / 100,
};

/** The figures in all, by rep and by territory; then the days and the hours. */
export function reportCsv(
  given: { report: Report; filter: ReportFilter; disclaimer: string },
  names: Names,
): string {
  const { report, filter, disclaimer } = given;
  const line = (group: string, name: string, figures: Figures): Line => ({
    ...figures,
    ...filter,
    group,
    name,
  });
  const title = [
    names.company,
    names.person(filter.repId),
    names.territory(filter.territoryId),
  ];
  const territories = Object.entries(report.territories).map(([id, figures]) =>
    line("Territory", names.territory(id), figures),
  );
  const lines = [
    line("Total", title.filter(Boolean).join(" / "), report.totals),
    ...leaderboard(report, "doors").map((rep) =>
      line("Rep", names.person(rep.repId), rep),
    ),
    ...sortBy(territories, ["name"]),
  ];

  const { opened, shut } = report.hours;
  return (
    csvHeader(COLUMNS) +
    csvRows(COLUMNS, lines, names) +
    csvLines([
      [],
      ["Day", "Doors Knocked"],
      ...sortBy(Object.entries(report.doorsByDay), [([day]) => day]),
      [],
      ["Hour", "Opened", "No Answer"],
      ...Object.keys({ ...opened, ...shut }).map((hour) => [
        `${hour}:00`,
        opened[hour] ?? 0,
        shut[hour] ?? 0,
      ]),
      [],
      ["Time Zone", names.timeZone],
      [disclaimer],
    ])
  );
}
