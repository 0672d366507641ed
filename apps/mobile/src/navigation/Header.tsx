import { useState } from "react";
import type { ReactNode } from "react";
import { View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Row, Text, TextGrowthContext } from "../components";
import { SyncStrip } from "../components/sync";
import { BAR_TEXT_GROWTH, HEADER_HEIGHT, Space } from "../constants";
import { usePalette } from "../hooks";
import { useTextSize } from "../hooks/useTextSize";
import { t } from "../i18n";
import { Coverable } from "./Coverable";

type TitleProps = { title?: string; isFirst: boolean };

/** In large text it takes the size that fits between the header's buttons. */
function Title({ title, isFirst }: TitleProps): ReactNode {
  const { width } = useWindowDimensions();
  const isGrown = useTextSize().growth > 1;
  const [room, setRoom] = useState(width / 2);
  return (
    <Text
      fill
      unbroken
      role="heading"
      variant="title"
      colour="onSlate"
      numberOfLines={isGrown ? 2 : 1}
      beside={width - room + Space.s}
      onLayout={({ nativeEvent: { layout } }) =>
        isGrown && layout.width > 0 && setRoom(layout.width)
      }
      style={isFirst && { marginLeft: Space.m }}
    >
      {title}
    </Text>
  );
}

type HeaderProps = { title?: string; onBack?(): void; children?: ReactNode };

export function Header({ title, onBack, children }: HeaderProps): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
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
          <Title title={title} isFirst={!onBack} />
          {children}
        </Row>
        <Coverable>
          <SyncStrip />
        </Coverable>
      </TextGrowthContext>
    </View>
  );
}
