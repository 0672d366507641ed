import { Dimensions } from "react-native";

/** Reports a phone's text size to the app, where react-native-web always says 1. */
export function reportFontScale(fontScale: number): void {
  const report = (): void => {
    Dimensions.get("window").fontScale = fontScale;
  };
  report();
  Dimensions.addEventListener("change", report);
}
