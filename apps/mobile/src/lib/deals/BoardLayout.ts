import { stageSchema } from "@hailstep/domain";
import { Space, TabLabel, TextStyles } from "../../constants";

/** A stage's name and count, and the least height of the strip that holds them. */
const STRIP_LINES = TabLabel.lineHeight + TextStyles.strong.lineHeight;
const STRIP_HEIGHT = 52;
const COLUMNS = stageSchema.options.length;
const MAX_COLUMN_WIDTH = 340;
/** A card held this near a side scrolls the board. The next column shows there. */
const EDGE = 40;

/** From the board's top left corner. */
export type Spot = { x: number; y: number };

/** `stride` is a column's width with its gap. */
export type BoardLayout = {
  width: number;
  stride: number;
  stripHeight: number;
};

export function boardLayout(width: number, textGrowth: number): BoardLayout {
  return {
    width,
    stride: Math.min(MAX_COLUMN_WIDTH, width - EDGE),
    stripHeight: Math.max(STRIP_HEIGHT, STRIP_LINES * textGrowth + Space.s),
  };
}

/** The index of the stage under a finger: on the strip, or in the columns. */
export function stageAt(
  { x, y }: Spot,
  scrolled: number,
  { width, stride, stripHeight }: BoardLayout,
): number {
  "worklet";
  const place =
    y < stripHeight ? (x / width) * COLUMNS : (x + scrolled) / stride;
  return Math.max(0, Math.min(COLUMNS - 1, Math.floor(place)));
}

/** Which way the board should scroll for a card that was carried `dx` sideways. */
export function pullAt(
  { x, y }: Spot,
  dx: number,
  { width, stripHeight }: BoardLayout,
): number {
  "worklet";
  if (y < stripHeight || Math.abs(dx) < EDGE / 4) return 0;
  return Number(x > width - EDGE) - Number(x < EDGE);
}
