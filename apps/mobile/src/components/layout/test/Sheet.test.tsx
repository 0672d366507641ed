import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { render, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { Veil } from "../../../map/Veil";
import { Sheet } from "../Sheet";

jest.mock("../../media", () => ({ Icon: () => null }));
// Its scroll handlers are worklets, which Jest does not compile.
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet"),
  BottomSheetScrollView: require("react-native").ScrollView,
}));

const app = (isOpen) => (
  <BottomSheetModalProvider>
    <Veil />
    {isOpen && <Sheet title="12 Elm St" onClose={jest.fn()} />}
  </BottomSheetModalProvider>
);

const veil = () =>
  screen.UNSAFE_getByType(Veil).children[0].props.style.opacity;

test("a sheet closes the keyboard and veils the imagery whose credits it covers, and one that is dropped before it has risen does not stay", async () => {
  const closeKeyboard = jest.spyOn(Keyboard, "dismiss");
  render(app(true));
  await screen.findByText("12 Elm St", {}, { timeout: 10_000 });
  expect(closeKeyboard).toHaveBeenCalled();
  expect(veil()).toBe(1);

  screen.rerender(app(false));
  expect(screen.queryByText("12 Elm St")).not.toBeOnTheScreen();
  expect(veil()).toBe(0);
});
