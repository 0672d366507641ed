import { clamp } from "es-toolkit";
import { useRef } from "react";
import type { RefObject } from "react";
import { TextInput } from "react-native";
import type { HostInstance, ScrollView } from "react-native";

/** For the hint or error under a field, and for the next lines of a note. */
const ROOM_BELOW = 56;

type Scroller = ScrollView & { getInnerViewRef(): HostInstance | null };

function scrollToField(scroller: Scroller): void {
  const focused = TextInput.State.currentlyFocusedInput();
  const content = focused && scroller.getInnerViewRef();
  if (!content?.contains(focused)) return;
  const frame = scroller.getNativeScrollRef()?.getBoundingClientRect();
  if (!frame) return;

  const field = focused.getBoundingClientRect();
  const end = field.bottom + clamp(frame.height - field.height, 0, ROOM_BELOW);
  if (end <= frame.bottom) return;
  const y = end - content.getBoundingClientRect().top - frame.height;
  scroller.scrollTo({ y, animated: false });
}

/**
 * Props for a scroll view or list that holds fields. When the keyboard shortens
 * it, iOS leaves the field that is being typed in where it was, out of sight.
 */
export function useFieldInView<
  View extends { getScrollResponder(): unknown },
>(): {
  ref: RefObject<View | null>;
  keyboardShouldPersistTaps: "handled";
  onLayout(): void;
} {
  const ref = useRef<View>(null);
  return {
    ref,
    keyboardShouldPersistTaps: "handled",
    onLayout() {
      const scroller = ref.current?.getScrollResponder();
      if (scroller) scrollToField(scroller as Scroller);
    },
  };
}
