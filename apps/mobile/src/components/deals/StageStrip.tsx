import type { BoardColumn } from "@hailstep/domain";
import { useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Space, TabLabel } from "../../constants";
import { useTextSize } from "../../hooks/useTextSize";
import { t } from "../../i18n";
import type { BoardLayout } from "../../lib/deals/BoardLayout";
import { widthOf } from "../../lib/TextWidth";
import { StageTab } from "./StageTab";

type StageStripProps = {
  columns: BoardColumn[];
  layout: BoardLayout;
  /** The columns in view: from `first`, up to but not including `end`. */
  first: number;
  end: number;
  /** Where a carried card would land, or -1 while none is carried. */
  aimed: number;
  onPress(index: number): void;
};

/**
 * The whole pipeline in one line: tap a stage to go there, or drop a card on it.
 * Names too large for a fifth of the line make it scroll along with the board,
 * and give way while a card is carried, so that every stage is in its reach.
 */
export function StageStrip(props: StageStripProps): ReactNode {
  const { columns, first, end, aimed } = props;
  const { width, stripHeight: height } = props.layout;
  const { growth } = useTextSize();
  const share = width / columns.length;
  const isTooWide = ({ stage }: BoardColumn): boolean =>
    widthOf(t(`common.stage.${stage}`), TabLabel) * growth > share;
  const isCrowded = growth > 1 && columns.some(isTooWide);
  const scrolls = isCrowded && aimed < 0;
  const roomy = { flexGrow: 1, paddingHorizontal: Space.s * (growth - 1) };

  const strip = useRef<ScrollView>(null);
  const [overflow, setOverflow] = useState(0);
  const x = (overflow * first) / Math.max(1, columns.length - (end - first));
  useEffect(() => strip.current?.scrollTo({ x }), [x]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      scrollEnabled={scrolls}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(all) => setOverflow(Math.round(all - width))}
      style={[styles.strip, { height }]}
      contentContainerStyle={styles.stages}
    >
      {columns.map(({ stage, deals }, index) => (
        <StageTab
          key={stage}
          stage={stage}
          count={deals.length}
          isInView={index >= first && index < end}
          isAimed={index === aimed}
          isIconOnly={isCrowded && !scrolls}
          style={scrolls ? roomy : { width: share }}
          onPress={() => props.onPress(index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A carried card passes under it, so the stage aimed at stays in sight.
  strip: { flexGrow: 0, flexShrink: 0, zIndex: 1 },
  stages: { flexGrow: 1 },
});
