import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Shingle, Space } from "../../constants";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";
import { useTextSize } from "../../hooks/useTextSize";
import { Text } from "../layout/Text";
import { Touchable } from "../layout/Touchable";
import { Icon } from "../media";
import type { IconName } from "../media";

type Look = { text: ColourName; face?: ColourName; edge?: ColourName };

const LOOKS = {
  primary: { text: "onChalk", face: "chalk", edge: "chalkEdge" },
  secondary: { text: "chalk", face: "surface", edge: "chalk" },
  destructive: { text: "bad", face: "surface", edge: "bad" },
  plain: { text: "chalk" },
} satisfies Record<string, Look>;

type ButtonProps = {
  label: string;
  kind?: keyof typeof LOOKS;
  /** It gives its room to the label in large text. */
  icon?: IconName;
  /** Shows progress, and takes no more taps. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  fill?: boolean;
  /** For what is tapped at every door, with hardly a look. */
  tall?: boolean;
  onPress(): void;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, kind = "primary", icon, busy, disabled } = props;
  const palette = usePalette();
  const { isCramped } = useTextSize();
  const { text, face, edge }: Look = LOOKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        face && { ...Shingle, backgroundColor: palette[face], minHeight: 52 },
        edge && { borderColor: palette[edge] },
        props.fill && styles.fill,
        props.fill && isCramped && styles.tight,
        props.tall && styles.tall,
        disabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[text]} />}
      {icon && !busy && !isCramped && (
        <Icon name={icon} colour={text} size={22} />
      )}
      <Text centred variant="strong" colour={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Space.s,
    maxWidth: "100%",
    paddingHorizontal: Space.m,
    paddingVertical: Space.xs,
  },
  fill: { flex: 1, alignSelf: "stretch" },
  tight: { paddingHorizontal: Space.xs },
  tall: { minHeight: 60 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, minWidth: 0 },
});
