import type { ReactNode } from "react";
import { Shingle } from "../../constants";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";
import { Touchable } from "../layout/Touchable";
import { Icon } from "../media";
import type { IconName } from "../media";

type IconButtonProps = {
  icon: IconName;
  label: string;
  /** `onSlate` in a header. */
  colour?: ColourName;
  /** On a tab of its own, to stand over a map. */
  raised?: boolean;
  disabled?: boolean;
  onPress(): void;
};

export function IconButton(props: IconButtonProps): ReactNode {
  const { surface: backgroundColor, outline: borderColor } = usePalette();
  return (
    <Touchable
      aria-label={props.label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props.label}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[
        { alignItems: "center", justifyContent: "center" },
        props.raised && [Shingle, { backgroundColor, borderColor }],
      ]}
    >
      <Icon
        name={props.icon}
        colour={props.disabled ? "outline" : (props.colour ?? "chalk")}
      />
    </Touchable>
  );
}
