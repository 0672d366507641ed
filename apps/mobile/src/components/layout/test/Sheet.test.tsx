import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { render, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { Sheet } from "../Sheet";

jest.mock("../../media", () => ({ Icon: () => null }));
// Its scroll handlers are worklets, which Jest does not compile.
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet"),
  BottomSheetScrollView: require("react-native").ScrollView,
}));

const app = (isOpen) => (
  <BottomSheetModalProvider>
    {isOpen && <Sheet title="12 Elm St" onClose={jest.fn()} />}
  </BottomSheetModalProvider>
);

test("a sheet closes the keyboard, and one that is dropped before it has risen does not stay", async () => {
  const closeKeyboard = jest.spyOn(Keyboard, "dismiss");
  render(app(true));
  await screen.findByText("12 Elm St", {}, { timeout: 10_000 });
  expect(closeKeyboard).toHaveBeenCalled();

  screen.rerender(app(false));
  expect(screen.queryByText("12 Elm St")).not.toBeOnTheScreen();
});
