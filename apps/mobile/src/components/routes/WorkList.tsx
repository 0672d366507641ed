import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Chip, List, Row, Section, Text } from "..";
import { Column, Space } from "../../constants";
import { t } from "../../i18n";
import { formatCount } from "../../lib/Format";

type WhoseChoiceProps = { isTeam: boolean; onChange(isTeam: boolean): void };

/** An admin's own work, or the whole team's. */
export function WhoseChoice({ isTeam, onChange }: WhoseChoiceProps): ReactNode {
  return (
    <Row
      role="radiogroup"
      aria-label={t("routes.whose")}
      style={[Column, { paddingHorizontal: Space.l, paddingVertical: Space.s }]}
    >
      <Chip
        label={t("common.me")}
        selected={!isTeam}
        onPress={() => onChange(false)}
      />
      <Chip
        label={t("common.everyone")}
        selected={isTeam}
        onPress={() => onChange(true)}
      />
    </Row>
  );
}

type Group<Item> = { title: string; items: readonly Item[] };
type Line<Item> = Group<Item> | { item: Item };

type WorkListProps<Item> = {
  groups: Group<Item>[];
  /** Shown in place of the list while every group is empty. */
  empty: ReactElement;
  footer?: ReactElement;
  renderItem(item: Item): ReactElement;
  onEndReached?(): void;
};

/** A long list under headings that count their rows. An empty group is left out. */
export function WorkList<Item extends { id: string }>(
  props: WorkListProps<Item>,
): ReactNode {
  const lines = props.groups
    .filter(({ items }) => items.length > 0)
    .flatMap((group): Line<Item>[] => [
      group,
      ...group.items.map((item) => ({ item })),
    ]);
  if (lines.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        {props.empty}
        {props.footer}
      </ScrollView>
    );
  }
  return (
    <List
      data={lines}
      getItemType={(line) => ("item" in line ? "row" : "heading")}

      ListFooterComponent={props.footer}
      onEndReached={props.onEndReached}
      renderItem={({ item: line }) =>
        "item" in line ? (
          props.renderItem(line.item)
        ) : (
          <View
            style={{ paddingHorizontal: Space.l, paddingVertical: Space.s }}
          >
            <Section
              title={line.title}
              aside={
                <Text variant="strong">{formatCount(line.items.length)}</Text>
              }
            />
          </View>
        )
      }
    />
  );
}
