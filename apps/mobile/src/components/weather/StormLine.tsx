import type { LatLng } from "@hailstep/geo";
import { talkingPoint } from "@hailstep/storms";
import type { ReactNode } from "react";
import { Row, Stack, Text } from "..";
import { useRoofHistory } from "../../hooks/weather";
import {
  localDate,
  signalDistance,
  signalLabels,
  signalTitle,
} from "../../lib/weather";
import { SizeMark } from "./SizeMark";

type StormLineProps = { point: LatLng };

/** What a rep can say at a door, if a storm came near it in the last year. */
export function StormLine({ point }: StormLineProps): ReactNode {
  const best = talkingPoint(useRoofHistory(point).storms);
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
