import { FEET_PER_MILE } from "@hailstep/geo";
import { scoreOf } from "@hailstep/storms";
import type { Signal } from "@hailstep/storms";
import type { ReactNode } from "react";
import { Fact, Panel, Section, Text } from "..";
import { t } from "../../i18n";
import { formatMiles } from "../../lib/Format";

function formatPrecision(miles: number): string {
  return miles >= 0.1
    ? t("weather.signal.withinMiles", { miles: formatMiles(miles, 1) })
    : t("weather.signal.withinFeet", {
        feet: Number((miles * FEET_PER_MILE).toPrecision(1)),
      });
}

type SignalFactsProps = { signal: Signal };

/** What kind of record it is, and how far to trust its figures. */
export function SignalFacts({ signal }: SignalFactsProps): ReactNode {
  const { kind, hazard, basis, precisionMiles } = signal;
  return (
    <Panel>
      <Text>{t(`weather.signal.about.${kind}`)}</Text>
      <Fact
        label={t(`weather.signal.basis.${hazard}`)}
        value={t(`weather.signal.basis.${basis ?? "unknown"}`)}
      />
      {precisionMiles !== null && (
        <Fact
          label={t("weather.signal.position")}
          value={formatPrecision(precisionMiles)}
        />
      )}
    </Panel>
  );
}

const signed = (points: number): string =>
  points < 0 ? `−${-points}` : `+${points}`;

type ScorePartsProps = SignalFactsProps & { miles?: number };

export function ScoreParts({ signal, miles }: ScorePartsProps): ReactNode {
  const parts = scoreOf(signal, miles);
  return (
    <Section
      title={t("weather.signal.score")}
      aside={<Text variant="title">{parts.total}</Text>}
    >
      <Panel>
        <Fact
          label={t(`weather.signal.magnitude.${signal.hazard}`)}
          value={String(parts.magnitude)}
        />
        <Fact
          label={t(`weather.status.${signal.status}`)}
          value={signed(parts.status)}
        />
        {miles !== undefined && (
          <Fact
            label={t("weather.signal.distance", { miles: formatMiles(miles) })}
            value={signed(parts.distance)}
          />
        )}
        <Text variant="caption" colour="muted">
          {t("weather.signal.scoreRule")}
        </Text>
      </Panel>
    </Section>
  );
}
