import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Column } from "../../constants";
import { useFieldInView } from "../../hooks/useFieldInView";

/** The phones' own default. A browser's is twice that. */
const DRAW_DISTANCE = 250;

/** A long list that fills a screen which does not scroll by itself. */
export function List<Item>({
  data,
  ...props
}: FlashListProps<Item>): ReactNode {
  // In a browser a covered screen has no height, and would draw every row.
  const isDrawn = useIsFocused() || Platform.OS !== "web";
  const scroller = useFieldInView<FlashListRef<Item>>();
  return (
    <View style={[Column, { flex: 1 }]}>
      <FlashList
        {...scroller}
        tabIndex={0}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
        data={isDrawn ? data : []}
        onEndReached={isDrawn ? props.onEndReached : undefined}
      />
    </View>
  );
}
