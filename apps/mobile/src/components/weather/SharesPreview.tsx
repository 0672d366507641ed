import { boundsOf, boxAround, squareMilesOf } from "@hailstep/geo";
import type { Area, Bounds } from "@hailstep/geo";
import type { ReactNode } from "react";
import { ListGroup, ListRow, Swatch, Text } from "..";
import { useTeam } from "../../hooks";
import { formatArea } from "../../lib/weather";
import { MapCanvas } from "../../map";

type SharesPreviewProps = {
  shares: { id: string; polygon: Area; colour: string; repIds: string[] }[];
  /** Shown while there is no share. */
  bounds: Bounds;
};

/** The territories that a split would make, and who gets which. */
export function SharesPreview({
  shares,
  bounds,
}: SharesPreviewProps): ReactNode {
  const { nameOf } = useTeam();
  const boxes = shares.map(({ polygon }) => boundsOf(polygon));
  return (
    <ListGroup>
      <MapCanvas
        height={200}
        movable={false}
        fit={boxes.length > 0 ? boxAround(boxes) : bounds}
        shapes={shares.map(({ id, polygon: area, colour }) => {
          return { id, area, colour, fillOpacity: 0.5, width: 2 };
        })}
      />
      {shares.flatMap(({ polygon, colour, repIds }) =>
        repIds.map((repId) => (
          <ListRow
            key={repId}
            leading={<Swatch colour={colour} />}
            title={nameOf(repId)}
            trailing={<Text>{formatArea(squareMilesOf(polygon))}</Text>}
          />
        )),
      )}
    </ListGroup>
  );
}
