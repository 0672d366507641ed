import { stageSchema } from "@hailstep/domain";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "..";
import { setTextSize } from "../../../test/phoneSize";
import { boardLayout, stageAt } from "../../lib/deals/BoardLayout";
import { StageStrip } from "../deals/StageStrip";
import { MapNote } from "../map/MapNote";
import { StepWords } from "../map/StepWords";
import { ToolButton } from "../territories/ToolButton";

jest.mock("../media", () => ({ Icon: () => null }));
jest.mock("../layout/Sheet", () => ({ Sheet: ({ children }) => children }));

beforeEach(() => setTextSize(2));

test("the stages' names grow to 200%, and give way to five even targets while a card is carried", () => {
  const layout = boardLayout(360, 2);
  const columns = stageSchema.options.map((stage) => ({ stage, deals: [] }));
  const strip = (aimed) => (
    <StageStrip {...{ columns, layout, aimed }} first={0} end={1} />
  );
  render(strip(-1));
  expect(screen.getByText("Appointment")).toHaveProp(
    "maxFontSizeMultiplier",
    2,
  );

  screen.rerender(strip(0));
  expect(screen.queryByText("Appointment")).not.toBeOnTheScreen();
  expect(screen.getByLabelText("Won, 0 deals")).toHaveStyle({ width: 72 });
  expect(stageAt({ x: 250, y: 75 }, 0, layout)).toBe(3);
  expect(stageAt({ x: 250, y: 85 }, 0, layout)).toBe(0);
});

test("a note over a phone's map folds to a few words that open it, and stays whole on a tablet", () => {
  const note = <MapNote text="Zoom in to see weather" brief="Zoom in" />;
  render(note);
  expect(screen.queryByText("Zoom in to see weather")).not.toBeOnTheScreen();
  fireEvent.press(screen.getByText("Zoom in ›"));
  expect(screen.getByText("Zoom in to see weather")).toBeOnTheScreen();

  screen.unmount();
  setTextSize(2, 820);
  render(note);
  expect(screen.getByText("Zoom in to see weather")).toBeOnTheScreen();
});

test("the map's folded next step can still be taken", () => {
  const onPress = jest.fn();
  render(
    <StepWords
      step={{ title: "A first route", detail: "Build it", onPress }}
    />,
  );
  fireEvent.press(screen.getByLabelText("Next step: A first route"));
  fireEvent.press(screen.getByText("Build it"));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Build it")).not.toBeOnTheScreen();
});

test("a tool with no room for its words keeps its spoken name", () => {
  render(<ToolButton icon="undo" label="Undo" onPress={jest.fn()} />);
  expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Undo" })).toBeEnabled();
});

test("the wide face grows to 200%, unless a word would then break", () => {
  const growthOf = (words) =>
    render(<Text variant="display">{words}</Text>).root.props
      .maxFontSizeMultiplier;
  expect(growthOf("20 stops")).toBe(2);
  expect(growthOf("Oklahoma City")).toBeCloseTo(1.65, 1);
});
