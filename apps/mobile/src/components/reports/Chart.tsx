import { Children, useState } from "react";
import type { ReactNode } from "react";
import { Button, Panel, Section } from "..";
import { Space } from "../../constants";
import { t } from "../../i18n";
import { formatCount } from "../../lib/Format";

const AT_FIRST = 8;

type ChartProps = { title: string; controls?: ReactNode; children: ReactNode };

/** One titled part of a report. A long one shows its first lines until asked. */
export function Chart({ title, controls, children }: ChartProps): ReactNode {
  const [isWhole, setIsWhole] = useState(false);
  const lines = Children.toArray(children);
  return (
    <Section title={title}>
      {controls}
      <Panel role="group" aria-label={title} style={{ gap: Space.m }}>
        {isWhole ? lines : lines.slice(0, AT_FIRST)}
        {!isWhole && lines.length > AT_FIRST && (
          <Button
            kind="plain"
            label={t("reports.showAll", { shown: formatCount(lines.length) })}
            onPress={() => setIsWhole(true)}
          />
        )}
      </Panel>
    </Section>
  );
}
