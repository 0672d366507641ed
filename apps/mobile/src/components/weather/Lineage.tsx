import type { Signal, SourceRef } from "@hailstep/storms";
import type { ReactNode } from "react";
import { Button, Callout, Fact, Panel, Row, Section, Tag, Text } from "..";
import { t } from "../../i18n";
import { formatDate, formatDateTime } from "../../lib/Format";
import { openPage } from "../../lib/Links";
import { formatMagnitude } from "../../lib/weather";
import { changesSince } from "../../lib/weather/Lineage";

type SourcePanelProps = { signal: Signal; source: SourceRef };

function SourcePanel({ signal, source }: SourcePanelProps): ReactNode {
  const { feed, issuedAt, absentSince, url } = source;
  const [current] = signal.sources;
  const isVersioned = signal.kind === "report" && signal.sources.length > 1;
  const earlier = feed === current.feed ? "earlier" : "absorbed";
  const version = source === current ? "current" : earlier;
  return (
    <Panel>
      {isVersioned && (
        <Row>
          <Tag
            tone={source === current ? "good" : "muted"}
            label={t(`weather.lineage.${version}`)}
          />
        </Row>
      )}
      <Text variant="strong">{source.provider}</Text>
      <Text>{source.product}</Text>
      {isVersioned && source !== current && (
        <Callout text={changesSince(signal, source).join("\n")} />
      )}
      {absentSince && (
        <Callout
          tone="caution"
          text={t("weather.lineage.absent", {
            date: formatDate(absentSince, "UTC"),
          })}
        />
      )}
      {feed === "warnings" && (
        <Fact
          label={t("weather.lineage.said")}
          value={formatMagnitude({ ...signal, ...source })}
        />
      )}
      {issuedAt && (
        <Fact
          label={t("weather.lineage.issued")}
          value={
            feed === "events"
              ? formatDate(issuedAt, "UTC")
              : formatDateTime(issuedAt, signal.timeZone)
          }
        />
      )}
      <Fact
        label={t("weather.lineage.retrieved")}
        value={formatDateTime(source.retrievedAt, signal.timeZone)}
      />
      <Text colour="muted">{t("weather.lineage.originalId")}</Text>
      <Text selectable variant="label">
        {source.originalId}
      </Text>
      {url !== "" && (
        <Button
          kind="secondary"
          icon="open-in-new"
          label={t(
            feed === "radar"
              ? "weather.lineage.download"
              : "weather.lineage.open",
          )}
          onPress={() => openPage(url)}
        />
      )}
      {url !== "" && feed === "warnings" && (
        <Text variant="caption" colour="muted">
          {t("weather.lineage.expires")}
        </Text>
      )}
    </Panel>
  );
}

type LineageProps = { signal: Signal };

export function Lineage({ signal }: LineageProps): ReactNode {
  return (
    <Section title={t("weather.lineage.title")}>
      {signal.sources.map((source, index) => (
        <SourcePanel key={index} signal={signal} source={source} />
      ))}
    </Section>
  );
}
