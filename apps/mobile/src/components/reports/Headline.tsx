import { winRate } from "@hailstep/domain";
import type { Figures } from "@hailstep/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Panel, Row, Text } from "..";
import { Space } from "../../constants";
import { t } from "../../i18n";
import { formatCount, formatDollars } from "../../lib/Format";
import { formatShare } from "../../lib/reports/Wording";

type FigureProps = { label: string; value: string; isMain?: boolean };

function Figure({ label, value, isMain }: FigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text
        variant={isMain ? "display" : "title"}
        colour={isMain ? "chalk" : "ink"}
      >
        {value}
      </Text>
      <Text variant={isMain ? "strong" : "caption"} colour="muted">
        {label}
      </Text>
    </View>
  );
}

type HeadlineProps = { figures: Figures };

export function Headline({ figures }: HeadlineProps): ReactNode {
  const { doors, outcomes, cents } = figures;
  return (
    <Panel style={{ gap: Space.l }}>
      <Figure isMain label={t("reports.doors")} value={formatCount(doors)} />
      <Row wrap gap="m" style={{ justifyContent: "space-between" }}>
        <Figure
          label={t("reports.appointments")}
          value={formatCount(outcomes.appointment)}
        />
        <Figure
          label={t("reports.winRate")}
          value={formatShare(winRate(figures))}
        />
        <Figure
          label={t("reports.won")}
          value={formatDollars(Math.round(cents.won / 100))}
        />
      </Row>
    </Panel>
  );
}
