import { useCallback, useRef, useState } from "react";
import type { RefObject } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

export type BoardScroll = {
  ref: RefObject<ScrollView | null>;
  offset: SharedValue<number>;
  /** The index of the leftmost column in view. */
  first: number;
  onScroll: NonNullable<ScrollViewProps["onScroll"]>;
  show(column: number): void;
};

export function useBoardScroll(stride: number): BoardScroll {
  const ref = useRef<ScrollView>(null);
  const offset = useSharedValue(0);
  const [first, setFirst] = useState(0);
  const show = useCallback(
    (column: number) => ref.current?.scrollTo({ x: column * stride }),
    [stride],
  );
  return {
    ref,
    offset,
    first,
    show,
    onScroll({ nativeEvent: { contentOffset } }) {
      offset.set(contentOffset.x);
      setFirst(Math.round(contentOffset.x / stride));
    },
  };
}
