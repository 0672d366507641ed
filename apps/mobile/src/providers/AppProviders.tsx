import NetInfo from "@react-native-community/netinfo";
import {
  QueryClient,
  QueryClientProvider,
  focusManager,
  onlineManager,
} from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState } from "react";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "../hooks";
import { useStartUp } from "../hooks/useStartUp";
import { watchReturns } from "../lib/Foreground";
import type { Services } from "../lib/Services";
import { SyncProvider } from "./SyncProvider";
import { ThemeProvider } from "./ThemeProvider";

// The navigator hides it, once it has its first screen.
void preventAutoHideAsync();

// By themselves these listen to a browser, and would never refresh on a phone.
focusManager.setEventListener(watchReturns);
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) =>
    setOnline(isConnected !== false),
  ),
);

function createQueryClient(): QueryClient {
  // The phone's idea of being online is only a hint, so every call is tried.
  const always = { networkMode: "always", retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: {
        ...always,
        refetchOnReconnect: ({ state }) => state.status === "error",
      },
      mutations: always,
    },
  });
}

type AppProvidersProps = { services: Services; children: ReactNode };

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  if (!useStartUp(services.store)) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <SyncProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </SyncProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
