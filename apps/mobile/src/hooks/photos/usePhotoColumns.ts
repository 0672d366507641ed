import { useWindowDimensions } from "react-native";
import { Column, Space } from "../../constants";
import { useTextSize } from "../useTextSize";

/** The longest word on a tile at the usual text size, and what lies around it. */
const TAG = { word: 60, around: 40 };

/** How many photos stand abreast: fewer in large text, so that their tags fit. */
export function usePhotoColumns(): number {
  const { width } = useWindowDimensions();
  const tile = TAG.word * useTextSize().growth + TAG.around;
  const room = Math.min(width, Column.maxWidth) - 2 * Space.l;
  return Math.min(width < Column.maxWidth ? 3 : 5, Math.floor(room / tile));
}
