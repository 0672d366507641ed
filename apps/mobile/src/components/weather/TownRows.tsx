import { MAX_TOWN_SEARCH_LENGTH } from "@hailstep/domain";
import type { LatLng } from "@hailstep/geo";
import type { ReactNode } from "react";
import { FromServer, ListGroup, ListRow } from "..";
import { useCallQuery, useMember } from "../../hooks";
import { useSettled } from "../../hooks/useSettled";

const PAUSE_MS = 250;

type TownRowsProps = {
  /** Two letters or more. */
  typed: string;
  /** Shown where no town matches. */
  none: ReactNode;
  onChoose(town: LatLng & { name: string }): void;
};

/** The towns whose names start with what is typed. */
export function TownRows({ typed, none, onChoose }: TownRowsProps): ReactNode {
  const { timeZone } = useMember().workspace;
  const text = useSettled(typed.slice(0, MAX_TOWN_SEARCH_LENGTH), PAUSE_MS);
  const query = useCallQuery(
    "findTowns",
    { text, timeZone },
    { enabled: text !== "", staleTime: Infinity },
  );
  return (
    <FromServer query={query}>
      {({ towns }) =>
        towns.length === 0 ? (
          none
        ) : (
          <ListGroup>
            {towns.map((town) => (
              <ListRow
                acts
                key={`${town.lat},${town.lng}`}
                icon="map-marker-radius-outline"
                title={town.name}
                onPress={() => onChoose(town)}
              />
            ))}
          </ListGroup>
        )
      }
    </FromServer>
  );
}
