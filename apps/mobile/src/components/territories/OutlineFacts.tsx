import { squareMilesOf } from "@hailstep/geo";
import type { Area } from "@hailstep/geo";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "..";
import { useIsLacking } from "../../hooks";
import { usePinCount } from "../../hooks/territories/usePinCounts";
import { t } from "../../i18n";
import { formatPins, formatSquareMiles } from "../../lib/territories/Wording";

type OutlineFactsProps = { area: Area | null };

/** How many pins an outline holds, and how large it is. */
export function OutlineFacts({ area }: OutlineFactsProps): ReactNode {
  const { count, isExact } = usePinCount(area);
  const isUncounted = useIsLacking("cellTotals");
  return (
    <View aria-live="polite" style={{ flex: 1 }}>
      <Text variant="title">
        {area && !isUncounted ? formatPins(count, isExact) : "–"}
      </Text>
      <Text variant="caption" colour="muted">
        {area
          ? formatSquareMiles(squareMilesOf(area))
          : t("territories.unfinished")}
      </Text>
    </View>
  );
}
