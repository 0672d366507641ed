import Icons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { ColourName } from "../../constants";
import { usePalette } from "../../hooks";

export type IconName = keyof typeof Icons.glyphMap;

type IconProps = { name: IconName; colour?: ColourName; size?: number };

/** Decoration only: whatever holds it carries the label. */
export function Icon({
  name,
  colour = "ink",
  size = 24,
}: IconProps): ReactNode {
  const palette = usePalette();
  return <Icons aria-hidden name={name} size={size} color={palette[colour]} />;
}
