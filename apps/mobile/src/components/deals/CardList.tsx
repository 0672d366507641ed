import { mayManage, rankAt } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import {
  memo,
  useCallback,
  useMemo,
  useReducer,
  useRef,
  useState,
} from "react";
import type { ReactElement, ReactNode } from "react";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import type { ReorderableListDragEndEvent } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { useMember, useTeam } from "../../hooks";
import type { CardDrag, DealMoves } from "../../hooks/deals";
import { DealCard, HOLD_MS } from "./DealCard";

const SETTLE_MS = 120;
/** The card in the air is drawn by the board. The list shows where it would go. */
const PLACEHOLDER = { opacity: 0.25, transform: [] };

type CardListProps = {
  deals: Deal[];
  drag: CardDrag;
  ask: DealMoves["ask"];
  footer: ReactElement;
};

/** One column's cards, which a long press reorders. */
export const CardList = memo(function CardList(
  props: CardListProps,
): ReactNode {
  const { deals, drag, ask, footer } = props;
  const { shift, release } = drag;
  const { membership } = useMember();
  const { nameOf } = useTeam();
  // The card itself is kept, since a sync can shift the indexes during a drag.
  const held = useRef<Deal>(null);
  const [makings, remake] = useReducer((count: number) => count + 1, 0);
  const [isScrolled, setIsScrolled] = useState(false);

  const lift = useCallback<CardDrag["lift"]>(
    (deal, ...grip) => {
      held.current = deal;
      drag.lift(deal, ...grip);
    },
    [drag],
  );
  // It starts just after the card's long press, and until then lets both
  // scrollers have the finger. The list takes its other callbacks for itself.
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(HOLD_MS + 40)
        .onChange(({ translationX: x, translationY: y }) => {
          "worklet";
          shift.set({ x, y });
        }),
    [shift],
  );

  async function land(to: number | null): Promise<void> {
    const deal = held.current;
    if (!deal) return;
    held.current = null;
    const others = deals.filter(({ id }) => id !== deal.id);
    await drag.land(deal, to === null ? null : rankAt(others, to));
  }
  // The list reports no reordering where a card is let go exactly on a place,
  // old or new, and then leaves the other cards shifted until it is made anew.
  function landUnreported(from: number, to: number): void {
    const hasMoved = from !== to;
    setTimeout(
      async () => {
        if (!held.current) return;
        await land(hasMoved ? to : null);
        if (hasMoved) remake();
      },
      SETTLE_MS * (hasMoved ? 3 : 1),
    );
  }
  function onDragEnd({ from, to }: ReorderableListDragEndEvent): void {
    "worklet";
    release();
    scheduleOnRN(landUnreported, from, to);
  }

  return (
    <ReorderableList
      key={makings}
      data={deals}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={5}
      // A card is dear to draw, so a column works ahead only once it is scrolled.
      windowSize={isScrolled ? 5 : 1.5}
      onScrollBeginDrag={() => setIsScrolled(true)}
      panGesture={pan}
      animationDuration={SETTLE_MS}
      cellAnimations={PLACEHOLDER}
      onDragEnd={onDragEnd}
      onReorder={({ to }) => land(to)}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <DealCard
          deal={item}
          repName={nameOf(item.assigneeId)}
          isMovable={mayManage(membership, item)}
          lift={lift}
          ask={ask}
        />
      )}
    />
  );
});
