import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Space } from "../../constants";
import { usePalette } from "../../hooks";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

type SectionProps = {
  title: string;
  /** A count or a small button, at the end of the chalk line. */
  aside?: ReactNode;
  children?: ReactNode;
};

export function Section({ title, aside, children }: SectionProps): ReactNode {
  const palette = usePalette();
  return (
    <Stack gap="m" style={styles.section}>
      <Row gap="m">
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <View style={[styles.line, { backgroundColor: palette.chalk }]} />
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: Space.s },
  title: { flexShrink: 1, minWidth: 0 },
  line: { flex: 1, minWidth: Space.m, height: 2 },
});
