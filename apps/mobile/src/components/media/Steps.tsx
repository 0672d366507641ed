import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";
import { Mark } from "./Mark";

type StepsProps = { size: number; step?: ColourName; rest?: ColourName };

export function Steps({
  size,
  step = "chalk",
  rest = "edge",
}: StepsProps): ReactNode {
  const palette = usePalette();
  const viewBox = `0 0 ${Mark.size} ${Mark.size}`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      <Path d={Mark.step} fill={palette[step]} />
      <Path d={Mark.rest} fill={palette[rest]} />
    </Svg>
  );
}
