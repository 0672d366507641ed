import type { Import } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Callout, Fact, JobProgress, Panel, ProgressBar, Row, Text } from "..";
import { useTeam } from "../../hooks";
import type { WatchedJob } from "../../hooks";
import { t, tCode } from "../../i18n";
import { amountOf, importName } from "../../lib/addresses/Wording";
import { formatCount, formatDateTime } from "../../lib/Format";
import type { Sending } from "../../stores/Imports";
import { ImportTag } from "./ImportTag";

type ImportSummaryProps = {
  record: Import;
  job?: WatchedJob;
  sending?: Sending;
};

function Progress({ record, job, sending }: ImportSummaryProps): ReactNode {
  switch (record.state) {
    case "sending":
      return sending && !sending.failure ? (
        <>
          <Fact
            label={t("addresses.import.sending")}
            value={`${Math.floor(sending.share * 100)}%`}
          />
          <ProgressBar
            label={t("addresses.import.sending")}
            share={sending.share}
          />
        </>
      ) : (
        <Callout tone="caution" text={t("addresses.import.interrupted")}>
          <Text variant="caption">
            {sending?.failure ?? t("addresses.import.pickAgain")}
          </Text>
        </Callout>
      );
    case "working":
    case "takingBack":
      return (
        <JobProgress label={t(`addresses.import.${record.state}`)} job={job} />
      );
    case "stopped":
      return (
        <Callout tone="bad" text={t("addresses.import.stopped")}>
          {job?.reason && <Text variant="caption">{tCode(job.reason)}</Text>}
        </Callout>
      );
    default:
      return null;
  }
}

export function ImportSummary(props: ImportSummaryProps): ReactNode {
  const { record } = props;
  const { kind, state, counts } = record;
  const { nameOf } = useTeam();
  const told =
    state === "takenBack"
      ? (["kept"] as const)
      : (["filled", "unplaced", "skipped"] as const);
  return (
    <Panel>
      <Row>
        <ImportTag record={record} />
      </Row>
      <Text variant="strong">{importName(record)}</Text>
      {state === "done" && (
        <Text variant="title">
          {t("addresses.import.added", {
            amount: amountOf(kind, counts.added),
          })}
        </Text>
      )}
      <Progress {...props} />
      {told.map(
        (name) =>
          counts[name] > 0 && (
            <Fact
              key={name}
              label={t(`addresses.import.${name}`)}
              value={formatCount(counts[name])}
            />
          ),
      )}
      <Text variant="caption" colour="muted">
        {nameOf(record.createdBy)} · {formatDateTime(record.createdAt)}
      </Text>
    </Panel>
  );
}
