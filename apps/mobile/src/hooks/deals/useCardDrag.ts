import { stageSchema } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import { noop } from "es-toolkit";
import { selectionAsync } from "expo-haptics";
import { useEffect, useMemo, useRef, useState } from "react";
import type { RefObject } from "react";
import type { View } from "react-native";
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { pullAt, stageAt } from "../../lib/deals/BoardLayout";
import type { BoardLayout, Spot } from "../../lib/deals/BoardLayout";
import type { BoardScroll } from "./useBoardScroll";
import type { DealMoves } from "./useDealMoves";

/** How long a card rests at a side for each column that the board moves on. */
const STEP_MS = 650;

/** The card in the air, and where on the board it was lifted from. */
export type Lifted = Spot & { deal: Deal; width: number };

export type CardDrag = {
  /** How far the finger has gone since it lifted the card. */
  shift: SharedValue<Spot>;
  lift(deal: Deal, card: View, touch: { pageX: number; pageY: number }): void;
  /** A worklet, for the moment that the finger lets go. */
  release(): void;
  /** `rank` is the card's new place in its own column, if it has one. */
  land(deal: Deal, rank: number | null): Promise<void>;
};

type Dragging = {
  board: RefObject<View | null>;
  lifted: Lifted | null;
  /** The index of the stage that the card would land in, or -1. */
  aimed: number;
  drag: CardDrag;
};

/** Carries a card between columns. Within one, its list does the reordering. */
export function useCardDrag(
  layout: BoardLayout,
  { offset, first, show }: BoardScroll,
  { move }: DealMoves,
): Dragging {
  const board = useRef<View>(null);
  const [lifted, setLifted] = useState<Lifted | null>(null);
  const [{ aimed, pull }, setHover] = useState({ aimed: -1, pull: 0 });
  const grip = useSharedValue<Spot | null>(null);
  const shift = useSharedValue<Spot>({ x: 0, y: 0 });
  const droppedOn = useSharedValue(-1);

  const hover = useDerivedValue(() => {
    const start = grip.get();
    if (!start) return { aimed: -1, pull: 0 };
    const { x, y } = shift.get();
    const finger = { x: start.x + x, y: start.y + y };
    return {
      aimed: stageAt(finger, offset.get(), layout),
      pull: pullAt(finger, x, layout),
    };
  });
  useAnimatedReaction(
    () => hover.get(),
    (now, last) => {
      if (now.aimed === last?.aimed && now.pull === last.pull) return;
      scheduleOnRN(setHover, now);
    },
  );

  useEffect(() => {
    if (pull === 0) return;
    const timer = setTimeout(() => show(first + pull), STEP_MS);
    return () => clearTimeout(timer);
  }, [pull, first, show]);

  const drag = useMemo((): CardDrag => {
    const release = (): void => {
      "worklet";
      droppedOn.set(hover.get().aimed);
      grip.set(null);
    };
    return {
      shift,
      release,
      lift(deal, card, { pageX, pageY }) {
        selectionAsync().catch(noop);
        shift.set({ x: 0, y: 0 });
        board.current?.measure((_x, _y, _width, _height, left, top) =>
          card.measure((_x, _y, width, _height, x, y) => {
            grip.set({ x: pageX - left, y: pageY - top });
            setLifted({ deal, width, x: x - left, y: y - top });
          }),
        );
      },
      async land(deal, rank) {
        const stage = stageSchema.options[droppedOn.get()] ?? deal.stage;
        grip.set(null);
        if (stage !== deal.stage) await move(deal, stage);
        else if (rank !== null) await move(deal, stage, rank);
        setLifted(null);
      },
    };
  }, [shift, grip, hover, droppedOn, move]);

  return { board, lifted, aimed, drag };
}
