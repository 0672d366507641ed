import type { BoardColumn } from "@hailstep/domain";
import { useEffect, useMemo } from "react";
import type { ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from "react-native";
import { Space } from "../../constants";
import { useBoardScroll, useCardDrag, useDealMoves } from "../../hooks/deals";
import type { Past } from "../../hooks/deals";
import { useTextSize } from "../../hooks/useTextSize";
import { boardLayout } from "../../lib/deals/BoardLayout";
import { CarriedCard } from "./CarriedCard";
import { DealColumn } from "./DealColumn";
import { MoveSheet } from "./MoveSheet";
import { StageStrip } from "./StageStrip";

type BoardProps = { columns: BoardColumn[]; past: Past; isSearched: boolean };

export function Board({ columns, ...shared }: BoardProps): ReactNode {
  const { width } = useWindowDimensions();
  const { growth } = useTextSize();
  const layout = useMemo(() => boardLayout(width, growth), [width, growth]);
  const scroll = useBoardScroll(layout.stride);
  const [question, moves] = useDealMoves();
  const { board, lifted, aimed, drag } = useCardDrag(layout, scroll, moves);
  const end = scroll.first + Math.floor(width / layout.stride);

  // A search's matches may all lie in columns that are out of sight.
  const { show } = scroll;
  const match = columns.findIndex(({ deals }) => shared.isSearched && deals[0]);
  useEffect(() => {
    if (match >= 0) show(match);
  }, [match, show]);

  return (
    <View ref={board} collapsable={false} style={styles.board}>
      <StageStrip
        columns={columns}
        layout={layout}
        first={scroll.first}
        end={end}
        aimed={aimed}
        onPress={scroll.show}
      />
      <ScrollView
        ref={scroll.ref}
        horizontal
        snapToInterval={layout.stride}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={scroll.onScroll}
        contentContainerStyle={styles.columns}
      >
        {columns.map((column, index) => (
          <DealColumn
            {...column}
            {...shared}
            key={column.stage}
            width={layout.stride}
            distance={Math.max(0, scroll.first - index, index + 1 - end)}
            isAimed={index === aimed && column.stage !== lifted?.deal.stage}
            drag={drag}
            ask={moves.ask}
          />
        ))}
      </ScrollView>
      {lifted && (
        <CarriedCard
          {...lifted}
          shift={drag.shift}
          over={columns[aimed]?.stage}
        />
      )}
      {question && (
        <MoveSheet
          {...question}
          moves={moves}
          column={columns.find((c) => c.stage === question.deal.stage)?.deals}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: "hidden" },
  columns: { paddingHorizontal: Space.s },
});
