import type { ReactNode } from "react";
import {
  EmptyState,
  FromServer,
  List,
  ListRow,
  Loading,
  Screen,
} from "../components";
import { useTeam } from "../hooks";
import { useActivity } from "../hooks/company/useActivity";
import { t } from "../i18n";
import { describeDeed } from "../lib/company/Deeds";
import { formatDateTime } from "../lib/Format";

export function ActivityScreen(): ReactNode {
  const query = useActivity();
  const { nameOf } = useTeam();
  return (
    <Screen scrolls={false}>
      <FromServer query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              title={t("company.activity.none")}
              message={t("company.activity.noneHint")}
            />
          ) : (
            <List
              data={entries}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <ListRow
                  title={describeDeed(item, nameOf)}
                  detail={formatDateTime(item.at)}
                />
              )}
              onEndReached={() =>
                query.hasNextPage && !query.isFetching && query.fetchNextPage()
              }
              ListFooterComponent={
                query.isFetchingNextPage ? <Loading /> : null
              }
            />
          )
        }
      </FromServer>
    </Screen>
  );
}
