import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { isAdmin } from "@hailstep/domain";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplash } from "expo-splash-screen";
import type { ComponentType, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Questions, Toasts } from "../components";
import { Palettes } from "../constants";
import type { Palette } from "../constants";
import { usePalette } from "../hooks";
import { t } from "../i18n";
import { useSession, useSettings } from "../stores";
import { screenLayout } from "./Coverable";
import { Header } from "./Header";
import { MEMBERS } from "./Routes";
import type { ScreenList, Standing } from "./Routes";
import { subjectScreens, subjectWatchers } from "./subjects";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

/** Someone lands on the first of these that is shown to them. */
const SCREENS: ScreenList = {
  Tabs: { component: Tabs, shownTo: MEMBERS },
  ...subjectScreens,
};

function navigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette === Palettes.dark,
    colors: {
      primary: palette.chalk,
      background: palette.ground,
      card: palette.surface,
      text: palette.ink,
      border: palette.edge,
      notification: palette.bad,
    },
  };
}

function useStanding(): Standing {
  return useSession(({ user, workspaces, workspaceId }) => {
    if (!user) return "signedOut";
    if (!user.displayName) return "unnamed";
    const workspace = workspaces.find(({ id }) => id === workspaceId);
    if (!workspace) return "user";
    return isAdmin(workspace) ? "admin" : "rep";
  });
}

export function Navigation(): ReactNode {
  const standing = useStanding();
  // The titles are worded here, so a new language has to reach this far.
  useSettings((settings) => settings.language);

  return (
    <NavigationContainer
      theme={navigationTheme(usePalette())}
      documentTitle={{ formatter: () => "Hailstep" }}
      onReady={hideSplash}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenLayout={screenLayout}
          screenOptions={{
            header: ({ options, navigation, back }) => (
              <Header title={options.title} onBack={back && navigation.goBack}>
                {options.headerRight?.({ canGoBack: Boolean(back) })}
              </Header>
            ),
          }}
        >
          {Object.entries(SCREENS)
            .filter(([, { shownTo }]) => shownTo.includes(standing))
            .map(([name, { component, title }]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
                options={title ? { title: t(title) } : { headerShown: false }}
              />
            ))}
        </Stack.Navigator>
        {subjectWatchers.map(
          ({ component: Watcher, shownTo }, index) =>
            shownTo.includes(standing) && (
              <ErrorBoundary key={index} fallback={null}>
                <Watcher />
              </ErrorBoundary>
            ),
        )}
      </BottomSheetModalProvider>
      <Toasts />
      <Questions />
    </NavigationContainer>
  );
}
