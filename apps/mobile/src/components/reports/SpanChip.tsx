import { withEnd } from "@hailstep/domain";
import type { DayRange } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Choice, DayPicker } from "..";
import { t } from "../../i18n";
import { formatDay } from "../../lib/Format";
import { NAMED_SPANS, formatSpan, rangeOf } from "../../lib/reports/Spans";
import type { Span } from "../../lib/reports/Spans";
import { SheetChip } from "./SheetChip";

type SpanChipProps = { span: Span; today: string; onChange(span: Span): void };

export function SpanChip({ span, today, onChange }: SpanChipProps): ReactNode {
  const [end, setEnd] = useState<keyof DayRange>();
  const range = rangeOf(span, today);

  function pick(day: string): void {
    onChange(withEnd(range, end ?? "from", day));
    setEnd("to");
  }

  return (
    <SheetChip
      title={t("reports.filters.dates")}
      icon="calendar"
      label={formatSpan(span)}
    >
      {(close) => (
        <>
          <Choice<Span>
            label={t("reports.filters.show")}
            options={NAMED_SPANS.map((value) => ({
              value,
              label: formatSpan(value),
            }))}
            value={span}
            onChange={(next) => {
              onChange(next);
              setEnd(undefined);
              close();
            }}
          />
          <Choice
            label={t("reports.filters.custom")}
            options={(["from", "to"] as const).map((value) => ({
              value,
              label: t(`reports.filters.${value}`, {
                day: formatDay(range[value]),
              }),
            }))}
            value={end}
            onChange={setEnd}
          />
          {end && <DayPicker day={range[end]} latest={today} onChange={pick} />}
          {end && <Button label={t("common.done")} onPress={close} />}
        </>
      )}
    </SheetChip>
  );
}
