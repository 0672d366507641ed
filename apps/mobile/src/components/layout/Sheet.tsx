import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
  BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { createContext, useEffect, useRef } from "react";
import type { ReactNode } from "react";
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
  useWindowDimensions,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, HEADER_HEIGHT, Space, TOUCH_SIZE } from "../../constants";
import { usePalette } from "../../hooks";
import { useFieldInView } from "../../hooks/useFieldInView";
import { t } from "../../i18n";
import { countSheet, hideToast } from "../../stores";
import { IconButton } from "../forms/IconButton";
import { Row } from "./Stack";
import { Text } from "./Text";

const BESIDE_TITLE = 2 * Space.l + Space.s + TOUCH_SIZE;

/** True under a sheet, whose text fields must tell it of the keyboard. */
export const InSheetContext = createContext(false);

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t("common.dismiss")}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { ground: backgroundColor, chalk: borderColor } = usePalette();
  return (
    <View
      style={[style, styles.background, { backgroundColor, borderColor }]}
    />
  );
}

type SheetProps = {
  title: string;
  /** The door or the deal that it is about. */
  detail?: string;
  onClose(): void;
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, detail, onClose, children } = props;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const scroller = useFieldInView<BottomSheetScrollViewMethods>();
  const isRendered = useRef(true);

  useEffect(() => {
    const sheet = modal.current;
    isRendered.current = true;
    // A sheet rises above the keyboard only for a field of its own.
    Keyboard.dismiss();
    sheet?.present();
    countSheet(1);
    // A toast would lie over the sheet, and take a tap that was meant for it.
    hideToast();
    const back =
      Platform.OS === "android"
        ? BackHandler.addEventListener("hardwareBackPress", () => {
            modal.current?.dismiss();
            return true;
          })
        : undefined;
    return () => {
      isRendered.current = false;
      countSheet(-1);
      back?.remove();
      // Unless told, one that has yet to rise outlives this component.
      sheet?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      // At rest it leaves the header in sight. A keyboard may push it over that.
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - HEADER_HEIGHT}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      keyboardBlurBehavior="restore"
      // A sheet that is on its way out must not close the one that follows it.
      onDismiss={() => isRendered.current && onClose()}
    >
      <BottomSheetScrollView {...scroller}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: Space.l + insets.bottom }]}
        >
          <Row>
            <View style={styles.words}>
              <Text role="heading" variant="title" beside={BESIDE_TITLE}>
                {title}
              </Text>
              {detail ? <Text colour="muted">{detail}</Text> : null}
            </View>
            <IconButton
              icon="close"
              label={t("common.close")}
              onPress={onClose}
            />
          </Row>
          <InSheetContext value>{children}</InSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopWidth: 4, pointerEvents: "none" },
  words: { flex: 1 },
  content: { ...Column, padding: Space.l, paddingTop: Space.m, gap: Space.m },
});
