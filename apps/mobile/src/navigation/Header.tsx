import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Row, Text, TextGrowthContext } from "../components";
import { SyncStrip } from "../components/sync";
import { BAR_TEXT_GROWTH, HEADER_HEIGHT, Space } from "../constants";
import { usePalette } from "../hooks";
import { useTextSize } from "../hooks/useTextSize";
import { t } from "../i18n";
import { Coverable } from "./Coverable";

/** The margins, and two buttons. */
const BESIDE_TITLE = 112;

type HeaderProps = { title?: string; onBack?(): void; children?: ReactNode };

export function Header({ title, onBack, children }: HeaderProps): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { growth } = useTextSize();
  return (
    <View style={{ backgroundColor: palette.slate, paddingTop: top }}>
      <TextGrowthContext value={BAR_TEXT_GROWTH}>
        <Row
          gap="xs"
          style={{ minHeight: HEADER_HEIGHT, paddingHorizontal: Space.xs }}
        >
          {onBack && (
            <IconButton
              icon="arrow-left"
              colour="onSlate"
              label={t("common.back")}
              onPress={onBack}
            />
          )}
          <Text
            fill
            role="heading"
            variant="title"
            colour="onSlate"
            numberOfLines={growth > 1 ? 2 : 1}
            unbroken
            beside={BESIDE_TITLE}
            style={!onBack && { paddingLeft: Space.m }}
          >
            {title}
          </Text>
          {children}
        </Row>
        <Coverable>
          <SyncStrip />
        </Coverable>
      </TextGrowthContext>
    </View>
  );
}
