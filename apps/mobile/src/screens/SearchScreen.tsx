import { useState } from "react";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { EmptyState, Screen, SearchBox } from "../components";
import { SearchResults } from "../components/addresses/SearchResults";
import { Column, Space } from "../constants";
import { t } from "../i18n";

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  return (
    <Screen scrolls={false}>
      <View style={[Column, { padding: Space.l }]}>
        <SearchBox
          autoFocus
          label={t("addresses.search.label")}
          value={typed}
          onChange={setTyped}
        />
      </View>
      {query ? (
        <SearchResults query={query} />
      ) : (
        <ScrollView tabIndex={0}>
          <EmptyState
            icon="magnify"
            title={t("addresses.search.start")}
            message={t("addresses.search.startHint")}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
