import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useRef, useState } from "react";
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BAR_TEXT_GROWTH, Column, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { useFieldInView } from "../../hooks/useFieldInView";
import { useToastClearance } from "../../hooks/useToastClearance";
import { TextGrowthContext } from "./Text";

type ScreenProps = {
  children: ReactNode;
  /** Off for a map or a list, which fills the screen and scrolls by itself. */
  scrolls?: boolean;
  /** The main action, kept under the thumb and above the keyboard. */
  footer?: ReactNode;
};

export function Screen({
  children,
  scrolls = true,
  footer,
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const homeBar = tabBarHeight === undefined ? insets.bottom : 0;
  const frame = useRef<View>(null);
  const scroller = useFieldInView<ScrollView>();
  const [top, setTop] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance((tabBarHeight ?? 0) + (footer ? footerHeight : homeBar));

  return (
    <View
      ref={frame}
      style={[styles.fill, { backgroundColor: palette.ground }]}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        // The keyboard covers the home bar, and the room that was left for it.
        keyboardVerticalOffset={top - homeBar}
      >
        {scrolls ? (
          <ScrollView
            {...scroller}
            tabIndex={0}
            contentContainerStyle={[
              styles.content,
              !footer && { paddingBottom: Space.l + homeBar },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, !footer && { marginBottom: homeBar }]}>
            {children}
          </View>
        )}
        {footer ? (
          <View
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
            style={{
              backgroundColor: palette.surface,
              borderTopColor: palette.edge,
              borderTopWidth: 2,
              paddingBottom: homeBar,
            }}
          >
            <View style={styles.footer}>
              <TextGrowthContext value={BAR_TEXT_GROWTH}>
                {footer}
              </TextGrowthContext>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...Column, flexGrow: 1, padding: Space.l, gap: Space.l },
  footer: {
    ...Column,
    paddingHorizontal: Space.l,
    paddingVertical: Space.m,
    gap: Space.s,
  },
});
