import type { ReactNode } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { usePalette } from "../../hooks";

type ProgressBarProps = {
  label: string;
  /** From 0 to 1, or null while the end is not known. */
  share: number | null;
};

export function ProgressBar({ label, share }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={share === null ? undefined : Math.round(share * 100)}
    >
      <Bar
        progress={share ?? 0}
        indeterminate={share === null}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={2}
        color={palette.chalk}
        unfilledColor={palette.edge}
      />
    </View>
  );
}
