import { range } from "es-toolkit";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";

const TAB = "h28v11a6 6 0 0 1-6 6h-16a6 6 0 0 1-6-6z";
const TABS = range(3).flatMap((course) =>
  range(course + 1).map((place) => ({
    d: `M${34 - course * 16 + place * 32} ${34 + course * 21}${TAB}`,
    isStep: place === 0,
  })),
);

type StepsProps = { size: number; step?: ColourName; rest?: ColourName };

/** Hailstep's mark: a hailstone over stepped courses of shingles. */
export function Steps({
  size,
  step = "chalk",
  rest = "edge",
}: StepsProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={16} r={11} fill={palette[step]} />
      {TABS.map(({ d, isStep }) => (
        <Path key={d} d={d} fill={palette[isStep ? step : rest]} />
      ))}
    </Svg>
  );
}
