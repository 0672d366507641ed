import { clamp } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Line, Rect } from "react-native-svg";
import { Fact, Row, Stack, Text } from "..";
import { usePalette } from "../../hooks";
import { formatCount } from "../../lib/Format";

const HEIGHT = 132;

type Bar = {
  label: string;
  /** Its figures in words. */
  reading: string;
  value: number;
  /** What the value is a part of, drawn pale behind it. */
  whole?: number;
};

type BarChartProps = {
  bars: readonly Bar[];
  /** The bar that is read out above the chart until another is tapped. */
  featured: number;
  /** Spread evenly under the chart. */
  axis: readonly string[];
};

export function BarChart({ bars, featured, axis }: BarChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState<string>();
  const shown = bars.find(({ label }) => label === tapped) ?? bars[featured];
  const most = Math.max(1, ...bars.map(({ value, whole = value }) => whole));
  const step = width / bars.length;
  const gap = Math.min(6, step / 4);

  function tap(x: number): void {
    setTapped(bars[clamp(Math.floor(x / step), 0, bars.length - 1)]?.label);
  }

  function column(index: number, value: number, fill: string): ReactNode {
    const height = (value / most) * HEIGHT;
    const [x, y] = [index * step + gap / 2, HEIGHT - height];
    return <Rect x={x} y={y} width={step - gap} height={height} fill={fill} />;
  }

  return (
    <Stack gap="xs">
      {shown && <Fact label={shown.label} value={shown.reading} />}
      <Text aria-hidden variant="caption" colour="muted">
        {formatCount(most)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={bars
          .filter(({ value, whole = value }) => whole > 0)
          .map(({ label, reading }) => `${label}: ${reading}`)
          .join(". ")}
        style={{ pointerEvents: "box-only" }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => tap(nativeEvent.locationX)}
      >
        <Svg width={width} height={HEIGHT + 1}>
          {[1, HEIGHT / 2, HEIGHT].map((y) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={palette.edge} />
          ))}
          {bars.map((bar, index) => (
            <G key={bar.label}>
              {bar === shown && column(index, most, palette.ground)}
              {column(index, bar.whole ?? 0, palette.edge)}
              {column(
                index,
                bar.value,
                palette[bar === shown ? "ink" : "chalk"],
              )}
            </G>
          ))}
        </Svg>
      </View>
      <Row aria-hidden wrap style={{ justifyContent: "space-between" }}>
        {axis.map((label) => (
          <Text key={label} variant="caption" colour="muted">
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
