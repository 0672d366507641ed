import { Children } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Space } from "../../constants";

type ButtonRowProps = { children: ReactNode };

/** Buttons two abreast. One whose label needs more takes a line of its own. */
export function ButtonRow({ children }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.half}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", margin: -Space.xs },
  half: {
    flexGrow: 1,
    // Just under a half, so that rounding never parts a pair.
    minWidth: "49.9%",
    maxWidth: "100%",
    justifyContent: "center",
    padding: Space.xs,
  },
});
