import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { MARK_SIZE, strokesOf } from "../lib/map/Marks";
import type { PinMark } from "../lib/map/Surface";

type StatusMarkProps = { mark: PinMark; hasFollowUp?: boolean; size?: number };

export function StatusMark(props: StatusMarkProps): ReactNode {
  const { mark, hasFollowUp, size = MARK_SIZE } = props;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}
    >
      {strokesOf(mark, hasFollowUp).map((stroke, index) => (
        <Path
          key={index}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...stroke}
        />
      ))}
    </Svg>
  );
}
