import { useDeferredValue, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  EmptyState,
  OnceFetched,
  Row,
  Screen,
  SearchBox,
  Stack,
  TextGrowthContext,
} from "../components";
import { Board, RepFilter } from "../components/deals";
import { BAR_TEXT_GROWTH, Space } from "../constants";
import { usePalette } from "../hooks";
import { useBoard } from "../hooks/deals";
import { useTextSize } from "../hooks/useTextSize";
import { t } from "../i18n";
import type { TabProps } from "../navigation/Routes";

export function DealsScreen({ navigation }: TabProps<"Deals">): ReactNode {
  const { surface: backgroundColor } = usePalette();
  const { isCramped } = useTextSize();
  const [repId, setRepId] = useState<string | null>(null);
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  const { columns, past, hasDeals, isLoading } = useBoard({ repId, search });

  if (!hasDeals) {
    return (
      <Screen>
        <OnceFetched table="deals" isLoading={isLoading}>
          <EmptyState
            title={t("deals.empty.title")}
            message={t("deals.empty.message")}
          >
            <Button
              label={t("deals.empty.action")}
              onPress={() => navigation.navigate("Map")}
            />
            {past.showOlder && (
              <Button
                kind="plain"
                label={t("deals.board.older")}
                onPress={past.showOlder}
              />
            )}
          </EmptyState>
        </OnceFetched>
      </Screen>
    );
  }
  return (
    <Screen scrolls={false}>
      <TextGrowthContext value={BAR_TEXT_GROWTH}>
        <Row style={[styles.filters, { backgroundColor }]}>
          <Stack fill>
            <SearchBox
              label={t("deals.board.search")}
              value={typed}
              onChange={setTyped}
            />
          </Stack>
          <View style={{ maxWidth: isCramped ? "55%" : "45%" }}>
            <RepFilter value={repId} onChange={setRepId} />
          </View>
        </Row>
      </TextGrowthContext>
      <Board columns={columns} past={past} isSearched={search !== ""} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: Space.l, paddingVertical: Space.s },
});
