import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { MARKS, MARK_SIZE, MapColours } from "../lib/map/Marks";
import type { PinMark } from "../lib/map/Surface";

type StatusMarkProps = {
  mark: PinMark;
  hasFollowUp?: boolean;
  size?: number;
};

/** A status as a shape, rimmed to show on imagery and on either theme. */
export function StatusMark(props: StatusMarkProps): ReactNode {
  const { mark, hasFollowUp, size = MARK_SIZE } = props;
  const { outline, fill, symbol, ink } = MARKS[mark];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} stroke={MapColours.ink} strokeWidth={4.5} />
        <Path
          d={outline}
          fill={fill}
          stroke={MapColours.white}
          strokeWidth={2}
        />
        <Path d={symbol} stroke={ink} strokeWidth={3} />
        {hasFollowUp && (
          <G stroke={MapColours.ink} strokeWidth={1.5}>
            <Circle cx={28.5} cy={7.5} r={6.5} fill={MapColours.white} />
            <Path d="M28.5 4v3.5h3" />
          </G>
        )}
      </G>
    </Svg>
  );
}
