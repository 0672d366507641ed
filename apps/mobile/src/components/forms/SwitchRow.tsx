import type { ReactNode } from "react";
import { Space } from "../../constants";
import { Stack } from "../layout/Stack";
import { Text } from "../layout/Text";
import { Touchable } from "../layout/Touchable";
import { Icon } from "../media";

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
};

/** On or off. The whole row is the target, not only the small switch. */
export function SwitchRow(props: SwitchRowProps): ReactNode {
  const { label, hint, value, onChange } = props;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={{ flexDirection: "row", alignItems: "center", gap: Space.m }}
    >
      <Stack fill gap="xs">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" colour="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <Icon
        size={48}
        name={value ? "toggle-switch" : "toggle-switch-off-outline"}
        colour={value ? "chalk" : "outline"}
      />
    </Touchable>
  );
}
