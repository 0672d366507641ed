import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Icon, IconButton } from "../components";
import type { IconName } from "../components";
import { InboxButton } from "../components/inbox";
import { usePalette } from "../hooks";
import { t } from "../i18n";
import { DealsScreen } from "../screens/DealsScreen";
import { FollowUpsScreen } from "../screens/FollowUpsScreen";
import { MapScreen } from "../screens/MapScreen";
import { RoutesScreen } from "../screens/RoutesScreen";
import { StormsScreen } from "../screens/StormsScreen";
import { screenLayout } from "./Coverable";
import { Header } from "./Header";
import type { TabParams } from "./Routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, IconName> = {
  Map: "map-outline",
  Storms: "weather-hail",
  Routes: "map-marker-path",
  FollowUps: "calendar-clock",
  Deals: "view-column-outline",
};

export function Tabs(): ReactNode {
  const palette = usePalette();
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route: { name } }) => ({
        title: t(`common.tabs.${name}`),
        header: ({ options, navigation }) => (
          <Header title={options.title}>
            {options.headerRight?.({ canGoBack: false })}
            <InboxButton />
            <IconButton
              icon="menu"
              colour="onSlate"
              label={t("account.menu.title")}
              onPress={() => navigation.navigate("Menu")}
            />
          </Header>
        ),
        tabBarIcon: ({ focused, size }) => (
          <Icon
            name={ICONS[name]}
            colour={focused ? "chalk" : "muted"}
            size={size}
          />
        ),
        tabBarActiveBackgroundColor: palette.chalkTint,
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Storms" component={StormsScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="FollowUps" component={FollowUpsScreen} />
      <Tab.Screen name="Deals" component={DealsScreen} />
    </Tab.Navigator>
  );
}
