import type { LatLng } from "@hailstep/geo";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { Row, Stack, Text } from "..";
import { useDoorScores } from "../../hooks/weather";
import {
  localDate,
  signalDistance,
  signalLabels,
  signalTitle,
} from "../../lib/weather";
import { SizeMark } from "./SizeMark";

type StormLineProps = { point: LatLng };

/** What a rep can say at a door: its best signal of the last year, if any. */
export function StormLine({ point: { lat, lng } }: StormLineProps): ReactNode {
  const { scores } = useDoorScores(useMemo(() => [{ lat, lng }], [lat, lng]));
  const [best] = scores.values();
  if (!best) return null;
  const { signal, miles } = best;
  return (
    <Row gap="m">
      <SizeMark strength={signal} />
      <Stack fill style={{ gap: 0 }}>
        <Text variant="label">{`${signalTitle(signal)}, ${localDate(signal)}`}</Text>
        <Text variant="caption" colour="muted">
          {[signalDistance(signal, miles), ...signalLabels(signal)].join(" · ")}
        </Text>
      </Stack>
    </Row>
  );
}
