import AsyncStorage from "@react-native-async-storage/async-storage/jest/async-storage-mock";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { initializeApp } from "firebase/app";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { Questions, Toasts } from "../../components";
import { InboxWatcher } from "../../components/inbox";
import { screenLayout } from "../../navigation/Coverable";
import { Header } from "../../navigation/Header";
import { AppProviders } from "../../providers";
import { hideToast } from "../../stores";
import { NO_INBOX, useInboxStore } from "../../stores/Inbox";
import { WORKSPACE, server } from "./Server";

// The real Functions client reads the answers, so its errors are the real ones.
global.fetch = server.fetch;
const functions = getFunctions(initializeApp({ projectId: "demo-hailstep" }));
connectFunctionsEmulator(functions, "127.0.0.1", 0);

const services = {
  firebase: { functions, auth: {} },
  store: AsyncStorage,
  now: () => new Date(),
  MapSurface: () => null,
  notifier: { register: async () => true, onOpen: () => () => {} },
};
const session = {
  user: { id: "owner", email: "owner@example.com", displayName: "Sample" },
  workspaces: [WORKSPACE],
  workspaceId: WORKSPACE.id,
};
const Stack = createNativeStackNavigator();

/** Lets this much time pass, and then whatever it has set off. */
export async function wait(ms = 0) {
  for (const step of [ms, 10, 10, 10]) {
    await act(() => jest.advanceTimersByTimeAsync(step));
  }
}

/** Opens one screen, on the phone of an owner who has just signed in. */
export async function open(name, params) {
  const component = require(`../${name}Screen`)[`${name}Screen`];
  hideToast();
  useInboxStore.setState(NO_INBOX);
  await AsyncStorage.clear();
  await AsyncStorage.setItem(
    "session",
    JSON.stringify({ state: session, version: 1 }),
  );
  render(
    <AppProviders services={services}>
      <NavigationContainer>
        <Stack.Navigator
          screenLayout={screenLayout}
          screenOptions={{ header: () => <Header /> }}
        >
          <Stack.Screen
            name={name}
            component={component}
            initialParams={params}
          />
        </Stack.Navigator>
        <InboxWatcher />
        <Toasts />
        <Questions />
      </NavigationContainer>
    </AppProviders>,
  );
  await wait();
}

export async function tap(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByText(label).at(-1));
    await wait();
  }
}

export async function setFault(name, fault) {
  act(() => server.setFault(name, fault));
  await wait();
}

export const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const misses = (text) => expect(screen.queryByText(text)).toBeNull();

/** Whether a spinner or a progress bar shows. */
export const isWaiting = () =>
  screen.root.findAll(
    ({ type, props }) =>
      type === "ActivityIndicator" || props.role === "progressbar",
  ).length > 0;
