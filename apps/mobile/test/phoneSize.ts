import { Dimensions } from "react-native";

/** Before rendering: the phone's text size, and its width in points. */
export function setTextSize(fontScale, width = 360) {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });
}
