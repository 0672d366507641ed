import { clamp } from "es-toolkit";
import { useWindowDimensions } from "react-native";
import { BAR_TEXT_GROWTH } from "../constants";

/** The narrowest phone at about 140%, in points of text at its usual size. */
const CRAMPED_WIDTH = 260;

type TextSize = {
  /** How far text has grown in the parts that do not scroll: 1 to 2. */
  growth: number;
  /** Whether a line across this screen holds only three words or so. */
  isCramped: boolean;
};

/** The phone's text size, for a part that takes another shape as it grows. */
export function useTextSize(): TextSize {
  const { width, fontScale } = useWindowDimensions();
  const growth = clamp(fontScale, 1, BAR_TEXT_GROWTH);
  return { growth, isCramped: width / growth < CRAMPED_WIDTH };
}
