import { funnelOf, outcomeSchema } from "@hailstep/domain";
import type { Figures } from "@hailstep/domain";
import { compact, sum } from "es-toolkit";
import type { ReactNode } from "react";
import { Text } from "..";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import { formatCount, formatDollars } from "../../lib/Format";
import { formatShare } from "../../lib/reports/Wording";
import { Chart } from "./Chart";
import { Meter } from "./Meter";

type FiguresProps = { figures: Figures };

export function Outcomes({ figures: { outcomes } }: FiguresProps): ReactNode {
  const visits = sum(Object.values(outcomes));
  return (
    <Chart title={t("reports.outcomes")}>
      {outcomeSchema.options.map((outcome) => {
        const share = outcomes[outcome] / visits;
        return (
          <Meter
            key={outcome}
            label={t(`common.outcome.${outcome}`)}
            value={`${formatCount(outcomes[outcome])} · ${formatShare(share)}`}
            share={share}
          />
        );
      })}
    </Chart>
  );
}

export function Funnel({ figures }: FiguresProps): ReactNode {
  const { good } = usePalette();
  const steps = funnelOf(figures);
  const most = Math.max(...steps.map(({ count }) => count));
  return (
    <Chart title={t("reports.funnel.title")}>
      {steps.map(({ step, count, dollars }) => (
        <Meter
          key={step}
          centred
          label={t(`reports.funnel.${step}`)}
          value={compact([
            formatCount(count),
            dollars && formatDollars(dollars),
          ]).join(" · ")}
          share={count / most}
          colour={step === "won" ? good : undefined}
        />
      ))}
      <Text variant="caption" colour="muted">
        {t("reports.funnel.hint")}
      </Text>
    </Chart>
  );
}
