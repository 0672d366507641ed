import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";
import { Row, Stack, Text } from "..";
import { usePalette } from "../../hooks";
import { useTextSize } from "../../hooks/useTextSize";

const THINNEST = 1.5;

type MeterProps = {
  label: string;
  value: string;
  /** From 0 to 1. */
  share: number;
  colour?: string;
  /** A tall bar about the middle, as one course of a funnel. */
  centred?: boolean;
  /** Lines of small print. */
  details?: readonly string[];
};

/** A figure, with a bar that shows its size. */
export function Meter(props: MeterProps): ReactNode {
  const { label, value, share, centred, details = [] } = props;
  const palette = usePalette();
  const { isCramped } = useTextSize();
  const percent = share > 0 ? Math.max(THINNEST, share * 100) : 0;
  const height = centred ? 22 : 10;
  return (
    <Stack gap="xs">
      <Row
        wrap={isCramped}
        style={{ justifyContent: "space-between", rowGap: 0 }}
      >
        <Text fill={!isCramped}>{label}</Text>
        <Text
          variant="strong"
          style={!isCramped && { maxWidth: "50%", textAlign: "right" }}
        >
          {value}
        </Text>
      </Row>
      <Svg aria-hidden width="100%" height={height}>
        <Rect width="100%" height={height} rx={2} fill={palette.ground} />
        <Rect
          x={centred ? `${50 - percent / 2}%` : 0}
          width={`${percent}%`}
          height={height}
          rx={2}
          fill={props.colour ?? palette.chalk}
        />
      </Svg>
      {details.map((detail) => (
        <Text key={detail} variant="caption" colour="muted">
          {detail}
        </Text>
      ))}
    </Stack>
  );
}
