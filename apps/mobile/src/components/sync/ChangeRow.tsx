import { MAX_ATTEMPTS, UNREADABLE, hasFailed } from "@hailstep/sync";
import type { PendingChange } from "@hailstep/sync";
import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { Button, ButtonRow, Callout, ListRow, Stack, Text } from "..";
import { Space } from "../../constants";
import { useReplica, useRow } from "../../hooks";
import { t, tCode } from "../../i18n";
import { formatDateTime, formatDoor } from "../../lib/Format";
import { describeChange } from "../../lib/sync/Describe";
import { confirm } from "../../stores";

type RefusedProps = { change: PendingChange; reason: string; lost: string };

function Refused({ change, reason, lost }: RefusedProps): ReactNode {
  const replica = useReplica();
  const tries = { made: change.attempts, most: MAX_ATTEMPTS };

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: t("sync.discard.title"),
      message: `${lost}\n\n${t("sync.discard.message")}`,
      action: t("sync.discard.action"),
      destructive: true,
    });
    if (isSure) await replica.discard(change.id);
  }

  if (!hasFailed(change)) {
    const text = `${tCode(reason)} ${t("sync.tryingAgain", tries)}`;
    return <Callout tone="caution" text={text} />;
  }
  return (
    <>
      <Callout tone="bad" text={`${t("sync.failed")} ${tCode(reason)}`} />
      <ButtonRow>
        {reason !== UNREADABLE && (
          <Button
            kind="secondary"
            label={t("common.retry")}
            onPress={() => replica.retry(change.id)}
          />
        )}
        <Button
          kind="destructive"
          label={t("sync.discard.action")}
          onPress={discard}
        />
      </ButtonRow>
    </>
  );
}

type NoticesProps = { change: PendingChange; pinId: string | undefined };

function Notices({ change, pinId }: NoticesProps): ReactNode {
  const replica = useReplica();
  const navigation = useNavigation();
  const texts = change.receipt?.notices.map((code) => tCode(code));
  return (
    <>
      <Callout text={texts?.join(" ")} />
      <ButtonRow>
        {pinId && (
          <Button
            kind="secondary"
            label={t("sync.openPin")}
            onPress={() => navigation.navigate("Pin", { pinId })}
          />
        )}
        <Button
          kind="secondary"
          label={t("sync.understood")}
          onPress={() => replica.dismiss(change.id)}
        />
      </ButtonRow>
    </>
  );
}

type ChangeRowProps = { change: PendingChange };

/** A change that is waiting, was refused, or landed otherwise than asked. */
export function ChangeRow({ change }: ChangeRowProps): ReactNode {
  const { reason, receipt, madeAt } = change;
  const { title, pinId, door, typed } = describeChange(change);
  const { row: pin } = useRow("pins", pinId);
  const place = pin ?? door;
  const detail = compact([
    place && formatDoor(place),
    madeAt && formatDateTime(madeAt),
  ]).join("\n");
  const quote = typed && `“${typed}”`;
  const lost = compact([title, detail, quote]).join("\n");

  return (
    <ListRow title={title} detail={detail}>
      {quote ? <Text selectable>{quote}</Text> : null}
      {reason || receipt ? (
        <Stack style={{ marginTop: Space.s }}>
          {reason ? (
            <Refused change={change} reason={reason} lost={lost} />
          ) : (
            <Notices change={change} pinId={pin?.id} />
          )}
        </Stack>
      ) : null}
    </ListRow>
  );
}
