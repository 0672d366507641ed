import type { Report, ReportFilter } from "@hailstep/domain";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Disclaimer, EmptyState, FromServer, Row, Screen } from "..";
import { useCallQuery, useMember, useRows, useTeam } from "../../hooks";
import { useReportExport } from "../../hooks/reports/useReportExport";
import { useToday } from "../../hooks/reports/useToday";
import { t } from "../../i18n";
import { rangeOf } from "../../lib/reports/Spans";
import type { Span } from "../../lib/reports/Spans";
import { Headline } from "./Headline";
import { Leaderboard } from "./Leaderboard";
import { OneOrAllChip } from "./OneOrAllChip";
import { Funnel, Outcomes } from "./Outcomes";
import { SpanChip } from "./SpanChip";
import { TerritoryCoverage } from "./TerritoryCoverage";
import { DoorsByDay, OpeningHours } from "./TimeCharts";

type ChartsProps = { report: Report; filter: ReportFilter };

function Charts({ report, filter }: ChartsProps): ReactNode {
  const coverage = (
    <TerritoryCoverage report={report} territoryId={filter.territoryId} />
  );
  if (Object.keys(report.reps).length === 0) {
    return (
      <>
        <EmptyState title={t("reports.none")} message={t("reports.noneHint")} />
        {coverage}
      </>
    );
  }
  return (
    <>
      <Headline figures={report.totals} />
      <DoorsByDay report={report} range={filter} />
      <Funnel figures={report.totals} />
      <Outcomes figures={report.totals} />
      {filter.repId === null && <Leaderboard report={report} />}
      {coverage}
      <OpeningHours report={report} />
    </>
  );
}

export function TeamReport(): ReactNode {
  const { workspaceId } = useMember();
  const { nameOf } = useTeam();
  const today = useToday();
  const [span, setSpan] = useState<Span>("month");
  const [repId, setRepId] = useState<string | null>(null);
  const [territoryId, setTerritoryId] = useState<string | null>(null);
  const filter = { ...rangeOf(span, today), repId, territoryId };
  const query = useCallQuery("getReport", { workspaceId, filter });
  const report = query.data;
  const exporting = useReportExport();

  // Those who have left are offered too: their work still counts.
  const reps = useRows("teammates").rows.map(({ id }) => ({
    value: id,
    label: nameOf(id),
  }));
  const territories = useRows("territories").rows.map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <Screen
      footer={
        <Button
          icon="tray-arrow-up"
          label={t("reports.export")}
          disabled={!report}
          busy={exporting.isPending}
          onPress={() => report && exporting.mutate({ report, filter })}
        />
      }
    >
      <Row wrap>
        <SpanChip span={span} today={today} onChange={setSpan} />
        <OneOrAllChip
          title={t("reports.filters.rep")}
          icon="account-outline"
          allLabel={t("common.everyone")}
          options={sortBy(reps, ["label"])}
          value={repId}
          onChange={setRepId}
        />
        {territories.length > 0 && (
          <OneOrAllChip
            title={t("reports.filters.territory")}
            icon="vector-polygon"
            allLabel={t("reports.filters.allTerritories")}
            options={sortBy(territories, ["label"])}
            value={territoryId}
            onChange={setTerritoryId}
          />
        )}
      </Row>
      <FromServer query={query}>
        {(loaded) => <Charts report={loaded} filter={filter} />}
      </FromServer>
      <Disclaimer />
    </Screen>
  );
}
