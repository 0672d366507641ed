import { isClosedStage } from "@hailstep/domain";
import type { BoardColumn } from "@hailstep/domain";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BAR_TEXT_GROWTH, Space } from "../../constants";
import { usePalette } from "../../hooks";
import type { CardDrag, DealMoves, Past } from "../../hooks/deals";
import { t } from "../../i18n";
import { formatAs, formatCount, formatDollars } from "../../lib/Format";
import { Button } from "../forms";
import { Row, Stack, Text } from "../layout";
import { CardList } from "./CardList";

/** A column that has yet to be in view draws only its top: a screenful if next. */
const CARDS_BY_DISTANCE = [Infinity, 5];
const CARDS_AFAR = 2;

type DealColumnProps = BoardColumn & {
  width: number;
  /** In columns from those in view. */
  distance: number;
  isAimed: boolean;
  isSearched: boolean;
  past: Past;
  drag: CardDrag;
  ask: DealMoves["ask"];
};

export function DealColumn(props: DealColumnProps): ReactNode {
  const { stage, deals, total, width, isAimed, isSearched, past } = props;
  const palette = usePalette();
  const name = t(`common.stage.${stage}`);
  const isEmpty = deals.length === 0;
  const [nearest, setNearest] = useState(props.distance);
  if (props.distance < nearest) setNearest(props.distance);
  const drawn = useMemo(
    () => deals.slice(0, CARDS_BY_DISTANCE[nearest] ?? CARDS_AFAR),
    [deals, nearest],
  );

  const footer = useMemo(() => {
    const month = formatAs(past.since, "LLLL yyyy", "UTC");
    const isClosed = isClosedStage(stage);
    return (
      <Stack gap="m" style={styles.footer}>
        {isEmpty && (
          <Text centred colour="muted">
            {t(isSearched ? "deals.board.noMatch" : "deals.board.emptyColumn")}
          </Text>
        )}
        {isClosed && past.showOlder && (
          <>
            <Text centred variant="caption" colour="muted">
              {t("deals.board.closedSince", { month })}
            </Text>
            <Button
              kind="secondary"
              label={t("deals.board.older")}
              onPress={past.showOlder}
            />
          </>
        )}
      </Stack>
    );
  }, [stage, isEmpty, isSearched, past]);

  return (
    <View
      role="group"
      aria-label={name}
      style={[
        styles.column,
        { width },
        isAimed && { backgroundColor: palette.chalkTint },
      ]}
    >
      <Row wrap style={[styles.head, { borderColor: palette.chalk }]}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        >
          {name} · {formatCount(deals.length)}
        </Text>
        <Text variant="title">{formatDollars(Math.round(total))}</Text>
      </Row>
      <CardList
        deals={drawn}
        drag={props.drag}
        ask={props.ask}
        footer={footer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: Space.s },
  head: {
    justifyContent: "space-between",
    rowGap: 0,
    paddingTop: Space.m,
    paddingBottom: Space.s,
    marginBottom: Space.s,
    borderBottomWidth: 2,
  },
  footer: { padding: Space.l },
});
