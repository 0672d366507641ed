import { reportFromRows } from "@hailstep/domain";
import { daysAfter } from "@hailstep/storms";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import {
  Disclaimer,
  EmptyState,
  IconButton,
  OnceFetched,
  Row,
  Screen,
  Text,
} from "..";
import { useMember, useRows } from "../../hooks";
import { useToday } from "../../hooks/reports/useToday";
import { t } from "../../i18n";
import { formatDay } from "../../lib/Format";
import { Headline } from "./Headline";
import { Outcomes } from "./Outcomes";
import { OpeningHours } from "./TimeCharts";

type DayChartsProps = { day: string };

function DayCharts({ day }: DayChartsProps): ReactNode {
  const { userId: repId, workspace } = useMember();
  const { timeZone } = workspace;
  const { rows: visits, isLoading } = useRows("visits");
  const { rows: deals } = useRows("deals");
  const report = useMemo(
    () =>
      reportFromRows(
        { visits, deals },
        { from: day, to: day, repId, territoryId: null },
        timeZone,
      ),
    [visits, deals, repId, day, timeZone],
  );

  if (!report.reps[repId]) {
    return (
      <OnceFetched table="visits" isLoading={isLoading}>
        <EmptyState
          title={t("reports.ownDay.none")}
          message={t("reports.ownDay.noneHint")}
        />
      </OnceFetched>
    );
  }
  return (
    <>
      <Headline figures={report.totals} />
      <Outcomes figures={report.totals} />
      <OpeningHours report={report} />
    </>
  );
}

/** A rep's day, counted on the phone, with the work that it has yet to send. */
export function OwnDay(): ReactNode {
  const [daysBack, setDaysBack] = useState(0);
  const day = daysAfter(useToday(), -daysBack);
  return (
    <Screen>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t("reports.ownDay.previous")}
          onPress={() => setDaysBack(daysBack + 1)}
        />
        <Text fill centred role="heading" variant="heading">
          {daysBack === 0
            ? t("reports.spans.today")
            : formatDay(day, "EEE, PP")}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t("reports.ownDay.next")}
          disabled={daysBack === 0}
          onPress={() => setDaysBack(daysBack - 1)}
        />
      </Row>
      <DayCharts day={day} />
      <Disclaimer />
    </Screen>
  );
}
