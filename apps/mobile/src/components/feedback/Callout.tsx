import type { ReactNode } from "react";
import { Shingle, Space } from "../../constants";
import type { Tone } from "../../constants";
import { usePalette } from "../../hooks";
import { Row, Stack, Text } from "../layout";
import { Icon } from "../media";
import type { IconName } from "../media";

const ICONS: Record<Tone, IconName> = {
  chalk: "information-outline",
  muted: "information-outline",
  good: "check-circle-outline",
  caution: "alert-outline",
  bad: "alert-circle-outline",
};

type CalloutProps = {
  /** Without a text, nothing is shown. */
  text: string | undefined;
  tone?: Tone;
  /** What to do about it. */
  children?: ReactNode;
};

export function Callout({
  text,
  tone = "chalk",
  children,
}: CalloutProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  if (!text) return null;
  return (
    <Stack
      role={tone === "bad" ? "alert" : undefined}
      style={[
        Shingle,
        { backgroundColor, borderColor: backgroundColor, padding: Space.m },
      ]}
    >
      <Row style={{ alignItems: "flex-start" }}>
        <Icon name={ICONS[tone]} colour={tone} size={20} />
        <Text fill variant="label">
          {text}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}
