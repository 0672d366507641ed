import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { FirstFew } from "../FirstFew";

jest.mock("../../media", () => ({ Icon: () => null }));

const NAMES = "Al Bo Cy Di Ed Flo Gus Hal Inés Jo".split(" ");

const offer = (items) => (
  <FirstFew items={items} nameOf={String} isChosen={(name) => name === "Jo"}>
    {(offered) => <Text>{offered.join(" ")}</Text>}
  </FirstFew>
);

test("a short list is offered whole, with no search", () => {
  render(offer(NAMES.slice(0, 8)));
  expect(screen.getByText("Al Bo Cy Di Ed Flo Gus Hal")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Search/)).not.toBeOnTheScreen();
});

test("a long list offers its first eight, or what a search finds, and always those chosen", () => {
  render(offer(NAMES));
  expect(screen.getByText("Al Bo Cy Di Ed Flo Gus Hal Jo")).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Search all 10"), "ines");
  expect(screen.getByText("Inés Jo")).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Search all 10"), "Zed");
  expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
});
