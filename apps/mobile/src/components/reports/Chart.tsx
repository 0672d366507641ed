import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Panel, Section } from "..";
import { Space } from "../../constants";
import { t } from "../../i18n";
import { formatCount } from "../../lib/Format";

const AT_FIRST = 5;

type ChartProps = { title: string; controls?: ReactNode; children: ReactNode };

/** One titled part of a report. */
export function Chart({ title, controls, children }: ChartProps): ReactNode {
  return (
    <Section title={title}>
      {controls}
      <Panel role="group" aria-label={title} style={{ gap: Space.m }}>
        {children}
      </Panel>
    </Section>
  );
}

type ListChartProps<Line> = Omit<ChartProps, "children"> & {
  lines: readonly Line[];
  children(line: Line, index: number): ReactNode;
};

/** It draws only its first lines until asked. */
export function ListChart<Line>({
  lines,
  children,
  ...chart
}: ListChartProps<Line>): ReactNode {
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? lines : lines.slice(0, AT_FIRST);
  return (
    <Chart {...chart}>
      {shown.map(children)}
      {shown.length < lines.length && (
        <Button
          kind="plain"
          label={t("reports.showAll", { shown: formatCount(lines.length) })}
          onPress={() => setIsWhole(true)}
        />
      )}
    </Chart>
  );
}
