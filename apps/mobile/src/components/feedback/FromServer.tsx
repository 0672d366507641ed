import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { describeError, isUnreachable } from "../../lib/Failure";
import { Button } from "../forms";
import { Callout } from "./Callout";
import { EmptyState } from "./EmptyState";
import { Loading } from "./Loading";

type FromServerProps<Data> = {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
};

/** The loading, offline and error states of whatever needs the server. */
export function FromServer<Data>({
  query,
  children,
}: FromServerProps<Data>): ReactNode {
  const { data, error } = query;
  const retry = (
    <Button
      kind="secondary"
      label={t("common.retry")}
      busy={query.isFetching}
      onPress={query.refetch}
    />
  );

  if (data !== undefined) {
    return (
      <>
        <Callout tone="caution" text={error ? describeError(error) : undefined}>
          {retry}
        </Callout>
        {children(data)}
      </>
    );
  }
  if (!error) return <Loading />;
  const isOffline = isUnreachable(error);
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      title={t(isOffline ? "common.needsSignal" : "common.couldNotLoad")}
      message={describeError(error)}
    >
      {retry}
    </EmptyState>
  );
}
