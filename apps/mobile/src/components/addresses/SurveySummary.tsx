import type { FileKind } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Callout, Fact, Panel, ProgressBar, Text } from "..";
import type { Surveying } from "../../hooks/addresses/useSurvey";
import { t } from "../../i18n";
import { drawingOf } from "../../lib/addresses/Drawing";
import { amountOf, counted } from "../../lib/addresses/Wording";
import { formatCount } from "../../lib/Format";
import { MapCanvas } from "../../map";

type SurveySummaryProps = Surveying & { fileName: string; kind: FileKind };

/** What the file holds: on the map, and in numbers. */
export function SurveySummary(props: SurveySummaryProps): ReactNode {
  const { survey, problem } = props;
  const fact = (label: string, count: number): ReactNode =>
    count > 0 && <Fact label={label} value={formatCount(count)} />;
  return (
    <Panel>
      <Text variant="label" colour="muted">
        {props.fileName}
      </Text>
      <Callout tone="bad" text={problem} />
      {!survey && !problem && (
        <>
          <Text>{t("addresses.preview.reading")}</Text>
          <ProgressBar
            label={t("addresses.preview.reading")}
            share={props.share}
          />
        </>
      )}
      {survey && (
        <>
          <Text variant="title">{amountOf(props.kind, survey.usable)}</Text>
          {survey.bounds && (
            <MapCanvas
              {...drawingOf(survey)}
              label={t("addresses.preview.map")}
              fit={survey.bounds}
              height={200}
              movable={false}
            />
          )}
          {fact(t("addresses.preview.unplaced"), survey.unplaced)}
          {fact(t("addresses.preview.outside"), survey.outside)}
          {survey.skipped.map(({ reason, count, line }) => (
            <Callout
              key={reason}
              tone="caution"
              text={counted("addresses.preview.skipped", count, {
                cause: t(`addresses.skip.${reason}`),
                line,
              })}
            />
          ))}
        </>
      )}
    </Panel>
  );
}
