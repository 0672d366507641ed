import {
  NavigationContainer,
  createNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { createStore } from "zustand";
import { useShownStore } from "../../hooks/useShownStore";
import { screenLayout } from "../Coverable";

jest.mock("../../components", () => ({
  ScreenBoundary: ({ children }) => children,
}));

test("a covered screen is not redrawn, and catches up on its return", () => {
  const { Navigator, Screen } = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  const knocks = createStore(() => 0);
  const draw = jest.fn(() => null);
  const Count = () => draw(useShownStore(knocks.subscribe, knocks.getState));
  function Blank() {
    return null;
  }
  function Nested() {
    return (
      <Navigator screenLayout={screenLayout}>
        <Screen name="Count" component={Count} />
      </Navigator>
    );
  }
  render(
    <NavigationContainer ref={navigation}>
      <Navigator screenLayout={screenLayout}>
        <Screen name="Nested" component={Nested} />
        <Screen name="Cover" component={Blank} />
      </Navigator>
    </NavigationContainer>,
  );
  const knock = () => act(() => knocks.setState((count) => count + 1));

  knock();
  act(() => navigation.navigate("Cover"));
  knock();
  knock();
  expect(draw.mock.calls.flat()).toEqual([0, 1]);

  act(() => navigation.goBack());
  knock();
  expect(draw.mock.calls.flat()).toEqual([0, 1, 3, 4]);
});
