import type { ReactNode } from "react";
import { Icon, Row, Stack, Text } from "..";
import type { IconName } from "..";

type PointsProps = { points: readonly (readonly [IconName, string])[] };

/** What follows from a step, one sentence at a time. */
export function Points({ points }: PointsProps): ReactNode {
  return (
    <Stack gap="m">
      {points.map(([icon, text]) => (
        <Row key={text} gap="m" style={{ alignItems: "flex-start" }}>
          <Icon name={icon} colour="muted" />
          <Text fill>{text}</Text>
        </Row>
      ))}
    </Stack>
  );
}
