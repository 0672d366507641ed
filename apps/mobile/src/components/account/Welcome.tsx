import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Space } from "../../constants";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import { Stack, Text } from "../layout";
import { Steps } from "../media";

/** The slate band that heads the screens before a workspace is open. */
export function Welcome(): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <Stack
      style={{
        margin: -Space.l,
        marginBottom: Space.s,
        padding: Space.xl,
        paddingHorizontal: Space.l,
        paddingTop: top + Space.xl,
        backgroundColor: palette.slate,
        borderBottomWidth: 4,
        borderColor: palette.chalk,
      }}
    >
      <Steps size={72} step="onSlateChalk" rest="outline" />
      <Text role="heading" variant="display" colour="onSlate">
        Hailstep
      </Text>
      <Text colour="onSlateMuted">{t("account.tagline")}</Text>
    </Stack>
  );
}
