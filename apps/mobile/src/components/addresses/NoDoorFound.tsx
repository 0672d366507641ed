import { boundsAround } from "@hailstep/geo";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { EmptyState } from "..";
import { Column, Space } from "../../constants";
import { useShowOnMap } from "../../hooks/map";
import { t } from "../../i18n";
import { TownRows } from "../weather/TownRows";

const TOWN_MILES = 3;

type NoDoorFoundProps = { query: string; isOffline: boolean };

/** Words that name no door may name a town to go to. */
export function NoDoorFound({ query, isOffline }: NoDoorFoundProps): ReactNode {
  const showOnMap = useShowOnMap();
  const none = (
    <EmptyState
      icon="home-search-outline"
      title={t("addresses.search.none")}
      message={t(`addresses.search.${isOffline ? "noneOffline" : "noneHint"}`)}
    />
  );
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[Column, { paddingHorizontal: Space.l }]}
    >
      {!isOffline && /^\D{2,}$/.test(query) ? (
        <TownRows
          typed={query}
          none={none}
          onChoose={(town) => showOnMap(boundsAround(town, TOWN_MILES))}
        />
      ) : (
        none
      )}
    </ScrollView>
  );
}
