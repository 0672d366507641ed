import type { ReactNode } from "react";
import { useUnfetched } from "../../hooks";
import { t } from "../../i18n";
import type { DeviceTable } from "../../lib/sync/Model";
import { Text } from "../layout";
import { Loading } from "./Loading";
import { NotLoaded } from "./Setbacks";

export type Fetching = { table: DeviceTable; isLoading: boolean };

type OnceFetchedProps = Fetching & {
  /** What says that there are no such rows. */
  children?: ReactNode;
};

/** Lets "there are none" be said only once the phone has heard so. */
export function OnceFetched(props: OnceFetchedProps): ReactNode {
  const setback = useUnfetched(props.table);
  if (setback)
    return <NotLoaded setback={setback} offline={t("common.notLoadedYet")} />;
  return props.isLoading ? <Loading /> : props.children;
}

type NoneLineProps = Fetching & { text: string };

/** The same in one line, for a section of a screen. */
export function NoneLine({ table, isLoading, text }: NoneLineProps): ReactNode {
  const known = useUnfetched(table) ? t("common.notLoadedYet") : text;
  return <Text colour="muted">{isLoading ? t("common.loading") : known}</Text>;
}
