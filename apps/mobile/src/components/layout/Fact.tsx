import type { ReactNode } from "react";
import { Row } from "./Stack";
import { Text } from "./Text";

type FactProps = { label: string; value: string };

/** A name and its value on one line, or on two where they do not fit. */
export function Fact({ label, value }: FactProps): ReactNode {
  return (
    <Row wrap style={{ justifyContent: "space-between", rowGap: 0 }}>
      <Text colour="muted">{label}</Text>
      <Text selectable variant="strong" style={{ flexShrink: 1 }}>
        {value}
      </Text>
    </Row>
  );
}
