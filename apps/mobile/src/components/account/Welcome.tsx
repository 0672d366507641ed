import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Column, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import { Screen, Stack, Text } from "../layout";
import { Steps } from "../media";

type WelcomeProps = { children: ReactNode };

/** A screen that is headed by the brand, before any workspace is open. */
export function Welcome({ children }: WelcomeProps): ReactNode {
  const { slate: backgroundColor, chalk: borderColor } = usePalette();
  const { width } = useWindowDimensions();
  const toEdge = Space.l + Math.max(0, width - Column.maxWidth) / 2;
  return (
    // The status bar keeps its slate when the band scrolls away for the keyboard.
    <SafeAreaView edges={["top"]} style={{ flex: 1, backgroundColor }}>
      <Screen>
        <Stack
          style={{
            marginTop: -Space.l,
            marginHorizontal: -toEdge,
            marginBottom: Space.s,
            paddingVertical: Space.xl,
            paddingHorizontal: toEdge,
            backgroundColor,
            borderBottomWidth: 4,
            borderColor,
          }}
        >
          <Steps size={72} step="onSlateChalk" rest="outline" />
          <Text role="heading" variant="display" colour="onSlate">
            Hailstep
          </Text>
          <Text colour="onSlateMuted">{t("account.tagline")}</Text>
        </Stack>
        {children}
      </Screen>
    </SafeAreaView>
  );
}
