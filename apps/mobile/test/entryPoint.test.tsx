import { openFile } from "@hailstep/file-formats";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import location from "expo-location/build/ExpoLocation";
import notifications from "expo-notifications/build/NotificationsEmitterModule";
import { AppRegistry, Platform } from "react-native";
import MapView from "react-native-maps";
import {
  shapefile,
  zip,
} from "../../../packages/file-formats/src/imports/test/Samples";

// Only native code and the network are replaced: this phone has no signal.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({}));
jest.mock(
  "expo-notifications/build/NotificationChannelGroupManager",
  () => ({}),
);
// A phone has no Buffer, by which this library would take Expo's decoder for Node's.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = global;
  global.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
  global.Buffer = Buffer;
  return library;
});
jest.mock("firebase/auth", () =>
  require("../../../node_modules/@firebase/auth/dist/rn"),
);
jest.mock("firebase/functions", () => ({
  getFunctions: () => ({}),
  httpsCallable: () => () => Promise.reject(new Error("No signal")),
}));
jest.mock("firebase/firestore", () => {
  const silent = () => () => {};
  const refused = () => Promise.reject(new Error("No signal"));
  const get = (_, name) => (/^getDoc|^run/.test(name) ? refused : silent);
  return new Proxy({}, { get });
});
jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const firebase = { apiKey: "sample", projectId: "demo-hailstep" };
  const expoConfig = { ...require("../app.json").expo, extra: { firebase } };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig },
  };
});

const PATIENCE = { timeout: 30_000 };
const session = {
  user: { id: "rep", email: "rep@example.com", displayName: "Sample Rep" },
  workspaces: [{ id: "company", name: "Sample Roofing", role: "rep" }],
  workspaceId: "company",
};

let Root;
beforeAll(() => {
  global.fetch = jest.fn(() => Promise.reject(new Error("No signal")));
  // jest-expo answers this with a promise, where a phone answers at once.
  notifications.getLastNotificationResponse = () => null;
  // Expo's modules take Jest for Expo Go, and warn of its limits.
  jest.spyOn(console, "warn").mockImplementation();
  // A cached answer is kept for minutes, by a timer that would keep Jest running.
  timeoutManager.setTimeoutProvider({
    setTimeout: (act, ms) => setTimeout(act, ms).unref(),
    clearTimeout,
    setInterval,
    clearInterval,
  });
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("..");
  Root = register.mock.lastCall[1]();
}, 600_000);

test("the phone's entry point opens on Google's map with no signal, and keeps a pin", async () => {
  await AsyncStorage.setItem(
    "session",
    JSON.stringify({ state: session, version: 1 }),
  );
  const complaints = jest.spyOn(console, "error").mockImplementation();
  render(<Root />);
  await screen.findByText("Knock here", {}, PATIENCE);
  for (const view of screen.root.findAll(({ props }) => props.onLayout)) {
    const layout = { x: 0, y: 0, width: 390, height: 600 };
    fireEvent(view, "layout", { nativeEvent: { layout }, persist() {} });
  }

  const map = screen.UNSAFE_getByType(MapView);
  expect(map.props).toMatchObject({ provider: "google", mapType: "hybrid" });
  const coordinate = { latitude: 35.46756, longitude: -97.516428 };
  fireEvent(map, "longPress", { nativeEvent: { coordinate } });

  await screen.findByText("Offline – 1 change queued", {}, PATIENCE);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).toContain('"lat":35.46756,"lng":-97.516428');

  // Android's geocoder answers only the one who asked, so it fills nothing in.
  location.reverseGeocodeAsync = async () => [
    { streetNumber: "12", street: "Elm St" },
  ];
  fireEvent(map, "markerPress", { nativeEvent: { coordinate } });
  const isAndroid = Platform.OS === "android";
  const label = isAndroid ? "Address on the house" : "Suggested address";
  const address = await screen.findByLabelText(label, {}, PATIENCE);
  expect(address).toHaveDisplayValue(isAndroid ? "" : "12 Elm St");
  expect(screen.queryByText(/guesses 12 Elm St/) !== null).toBe(isAndroid);

  // An error boundary would otherwise hide a device service that threw.
  const thrown = complaints.mock.calls.flat().filter((told) => told?.stack);
  expect(thrown.map(({ stack }) => stack.slice(0, 600))).toEqual([]);
  expect(fetch).not.toHaveBeenCalled();
});

test("the phone reads a shapefile in the code page that it names", async () => {
  const parts = shapefile(-97.5, 35.5, "12 Peña St", "latin1");
  const bytes = zip({ ...parts, "data/Points.cpg": "ANSI 1252" });
  const read = (offset, length) => bytes.subarray(offset, offset + length);
  const [{ sample }] = await openFile({
    name: "a.zip",
    size: bytes.length,
    read,
  });
  expect(sample[0].cells).toEqual(["12 Peña St"]);
});
