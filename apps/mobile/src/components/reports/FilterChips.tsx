import type { DayRange } from "@hailstep/domain";
import { withEnd } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Chip, Choice, DayPicker, Icon, SearchBox, Sheet } from "..";
import type { IconName, Option } from "..";
import { t } from "../../i18n";
import { formatDay } from "../../lib/Format";
import { NAMED_SPANS, formatSpan, rangeOf } from "../../lib/reports/Spans";
import type { Span } from "../../lib/reports/Spans";
import { FEW, matches } from "../../lib/Search";

const MOST_OFFERED = 30;

type SheetChipProps = {
  title: string;
  label: string;
  icon: IconName;
  children(close: () => void): ReactNode;
};

function SheetChip({
  title,
  label,
  icon,
  children,
}: SheetChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        role="button"
        label={label}
        leading={<Icon name={icon} colour="chalk" size={18} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

type OneOrAllChipProps = Pick<SheetChipProps, "title" | "icon"> & {
  allLabel: string;
  options: readonly Option<string>[];
  value: string | null;
  onChange(value: string | null): void;
};

export function OneOrAllChip(props: OneOrAllChipProps): ReactNode {
  const { title, icon, allLabel, options, value, onChange } = props;
  const [typed, setTyped] = useState("");
  const chosen = options.find((option) => option.value === value);
  const found = options.filter(({ label }) => matches(typed, label));
  return (
    <SheetChip title={title} icon={icon} label={chosen?.label ?? allLabel}>
      {(close) => (
        <>
          {options.length > FEW && (
            <SearchBox
              label={t("common.search")}
              value={typed}
              onChange={setTyped}
            />
          )}
          <Choice<string | null>
            label={t("reports.filters.show")}
            options={[
              { value: null, label: allLabel },
              ...found.slice(0, MOST_OFFERED),
            ]}
            value={value}
            onChange={(next) => {
              onChange(next);
              close();
            }}
          />
        </>
      )}
    </SheetChip>
  );
}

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
