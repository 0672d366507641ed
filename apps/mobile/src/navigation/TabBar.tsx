import { BottomTabBar } from "@react-navigation/bottom-tabs";
import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { mapValues, sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Text } from "../components/layout/Text";
import {
  BAR_TEXT_GROWTH,
  LONE_ICON_SIZE,
  TOUCH_SIZE,
  TabLabel,
} from "../constants";
import { useTextSize } from "../hooks/useTextSize";
import { widthOf } from "../lib/TextWidth";

/** The library's padding at a tab's sides, and the bar's height without labels. */
const BESIDE_LABEL = 10;
const ABOVE_LABEL = 44;

/**
 * The library's bar, with labels that follow the text size. Where they no longer
 * all fit, only the chosen tab shows its own. Each keeps its spoken name, and on
 * iOS the library shows a held tab's title in the large content viewer.
 */
export function TabBar(props: BottomTabBarProps): ReactNode {
  const { state, descriptors, insets } = props;
  const { width } = useWindowDimensions();
  const { growth } = useTextSize();
  const roomFor = (title = ""): number =>
    Math.max(TOUCH_SIZE, widthOf(title, TabLabel) * growth + BESIDE_LABEL);
  const tabs = Object.values(descriptors);
  const allFit = sumBy(tabs, ({ options }) => roomFor(options.title)) <= width;

  function fitted(key: string, title?: string): BottomTabNavigationOptions {
    const isChosen = key === state.routes[state.index]?.key;
    if (!allFit && !isChosen) {
      return {
        tabBarLabel: () => null,
        tabBarIconSize: LONE_ICON_SIZE,
        tabBarIconStyle: { flex: 1 },
        tabBarItemStyle: { flexBasis: TOUCH_SIZE },
      };
    }
    return {
      tabBarLabel: () => (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          colour={isChosen ? "chalk" : "muted"}
          style={TabLabel}
        >
          {title}
        </Text>
      ),
      tabBarIconSize: 24,
      tabBarIconStyle: { marginVertical: 2 },
      tabBarItemStyle: growth > 1 && { flexBasis: roomFor(title) },
    };
  }

  const height = ABOVE_LABEL + TabLabel.lineHeight * growth + insets.bottom;
  return (
    <BottomTabBar
      {...props}
      descriptors={mapValues(descriptors, (tab) => ({
        ...tab,
        options: {
          ...tab.options,
          ...fitted(tab.route.key, tab.options.title),
          tabBarAccessibilityLabel: tab.options.title,
          tabBarLabelPosition: "below-icon" as const,
          tabBarStyle: { height, borderTopWidth: 2 },
        },
      }))}
    />
  );
}
