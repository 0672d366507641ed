import { orderBy } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  EmptyState,
  List,
  OnceFetched,
  Screen,
  SearchBox,
  Stack,
  Text,
} from "../components";
import { CaseRow, RoofSheet } from "../components/evidence";
import { Column, Space } from "../constants";
import { useRows } from "../hooks";
import { t } from "../i18n";
import { formatDoor } from "../lib/Format";
import { matches } from "../lib/Search";

export function EvidenceCasesScreen(): ReactNode {
  const { rows, isLoading } = useRows("evidenceCases");
  const [typed, setTyped] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const found = rows.filter(({ title, door }) =>
    matches(typed, title, formatDoor(door)),
  );
  const isEmpty = rows.length === 0;
  const add = (
    <Button
      icon="folder-plus-outline"
      label={t("evidence.list.add")}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen scrolls={isEmpty} footer={add}>
      {isEmpty && (
        <OnceFetched table="evidenceCases" isLoading={isLoading}>
          <EmptyState
            title={t("evidence.list.empty")}
            message={t("evidence.list.emptyMessage")}
          />
        </OnceFetched>
      )}
      {!isEmpty && (
        <>
          <Stack gap="l" style={[Column, { padding: Space.l }]}>
            <SearchBox
              label={t("evidence.list.search")}
              value={typed}
              onChange={setTyped}
            />
            {found.length === 0 && (
              <Text colour="muted">{t("evidence.list.noMatch")}</Text>
            )}
          </Stack>
          <List
            data={orderBy(found, ["createdAt"], ["desc"])}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <CaseRow saved={item} />}
          />
        </>
      )}
      {isAdding && <RoofSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
