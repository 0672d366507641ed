import * as Location from "expo-location";
import { findPosition } from "../Location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

const allow = (granted) =>
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

afterEach(() => jest.useRealTimers());

test("F14: location that is switched on later works with no restart", async () => {
  const coords = { latitude: 35.4, longitude: -97.5, accuracy: 8 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });
  allow(false);
  expect(await findPosition()).toBeNull();
  allow(true);
  expect(await findPosition()).toEqual({ lat: 35.4, lng: -97.5, accuracy: 8 });
});

test("F14: a fix that never comes is given up after five seconds", async () => {
  jest.useFakeTimers();
  allow(true);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const finding = findPosition();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await finding).toBeNull();
});
