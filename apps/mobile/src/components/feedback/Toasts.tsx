import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { BAR_TEXT_GROWTH, Shingle, TOUCH_SIZE } from "../../constants";
import { usePalette } from "../../hooks";
import { useFeedback } from "../../stores";

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 7000;

function Toast(): ReactNode {
  const palette = usePalette();
  const { toast, clearance, lift } = useFeedback();
  if (!toast) return null;
  const { count, text, action } = toast;
  return (
    <Snackbar
      key={count}
      visible
      elevation={0}
      maxFontSizeMultiplier={BAR_TEXT_GROWTH}
      duration={action ? SHOWN_WITH_ACTION_MS : SHOWN_MS}
      action={
        action && {
          ...action,
          maxFontSizeMultiplier: BAR_TEXT_GROWTH,
          contentStyle: { minHeight: TOUCH_SIZE },
        }
      }
      wrapperStyle={{ bottom: clearance + lift, paddingBottom: 0 }}
      style={[Shingle, { borderColor: palette.outline }]}
      // The action may have raised a toast of its own, which stays.
      onDismiss={() =>
        useFeedback.setState((now) =>
          now.toast === toast ? { toast: null } : {},
        )
      }
    >
      {text}
    </Snackbar>
  );
}

/** Where toasts show: over every screen, and above the keyboard. */
export function Toasts(): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={styles.layer}>
        <Toast />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
});
