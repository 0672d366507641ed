import type { ReactNode } from "react";
import { Space } from "../../constants";
import { t } from "../../i18n";
import { describeError, isUnreachable } from "../../lib/Failure";
import type { Setback } from "../../lib/Failure";
import { Button } from "../forms";
import { Stack, Text } from "../layout";
import { Callout } from "./Callout";
import { EmptyState } from "./EmptyState";

export function RetryButton({
  isRetrying,
  retry,
}: Omit<Setback, "error">): ReactNode {
  return (
    <Button
      kind="secondary"
      label={t("common.retry")}
      busy={isRetrying}
      onPress={retry}
    />
  );
}

type SetbackNoticeProps = {
  setback: Setback | undefined;
  /** What it means for what is shown. */
  text: string;
  /** All that is said where the cause is a lack of signal. */
  offline?: string;
};

/** Goes beside what is still shown, when it could not be brought up to date. */
export function SetbackNotice({
  setback,
  text,
  offline,
}: SetbackNoticeProps): ReactNode {
  if (!setback) return null;
  const { error } = setback;
  const ownWords = isUnreachable(error) ? offline : undefined;
  return (
    <Callout tone="caution" text={ownWords ?? text}>
      {!ownWords && <Text variant="caption">{describeError(error)}</Text>}
      <RetryButton {...setback} />
    </Callout>
  );
}

/** The same at the head of a list, whose rows have no margin. */
export function ListSetback(props: SetbackNoticeProps): ReactNode {
  if (!props.setback) return null;
  return (
    <Stack style={{ padding: Space.l }}>
      <SetbackNotice {...props} />
    </Stack>
  );
}

type NotLoadedProps = {
  setback: Setback;
  /** The title where the cause is a lack of signal. */
  offline?: string;
};

/** Takes the place of what did not load. */
export function NotLoaded({
  setback,
  offline = t("common.needsSignal"),
}: NotLoadedProps): ReactNode {
  const isOffline = isUnreachable(setback.error);
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      title={isOffline ? offline : t("common.couldNotLoad")}
      message={describeError(setback.error)}
    >
      <RetryButton {...setback} />
    </EmptyState>
  );
}
