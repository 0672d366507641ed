import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { setbackOf } from "../../lib/Failure";
import { Loading } from "./Loading";
import { NotLoaded, SetbackNotice } from "./Setbacks";

type FromServerProps<Data> = {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
};

/** The loading, offline and error states of whatever needs the server. */
export function FromServer<Data>({
  query,
  children,
}: FromServerProps<Data>): ReactNode {
  const setback = setbackOf(query);
  if (query.data === undefined) {
    return setback ? <NotLoaded setback={setback} /> : <Loading />;
  }
  return (
    <>
      <SetbackNotice setback={setback} text={t("common.outOfDate")} />
      {children(query.data)}
    </>
  );
}
