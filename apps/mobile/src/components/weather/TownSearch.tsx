import { MAX_TOWN_SEARCH_LENGTH } from "@hailstep/domain";
import type { LatLng } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, FromServer, ListGroup, ListRow, SearchBox, Text } from "..";
import { useCallQuery, useMember } from "../../hooks";
import { useSettled } from "../../hooks/useSettled";
import { t } from "../../i18n";
import { findPosition } from "../../lib/Location";
import { toast } from "../../stores";

const PAUSE_MS = 250;

type TownSearchProps = {
  onChoose(place: LatLng & { name?: string }): Promise<void>;
};

export function TownSearch({ onChoose }: TownSearchProps): ReactNode {
  const { timeZone } = useMember().workspace;
  const [typed, setTyped] = useState("");
  const text = useSettled(
    typed.trim().slice(0, MAX_TOWN_SEARCH_LENGTH),
    PAUSE_MS,
  );
  const [isLocating, setIsLocating] = useState(false);
  const enabled = text.length >= 2 && typed !== "";
  const query = useCallQuery(
    "findTowns",
    { text, timeZone },
    { enabled, staleTime: Infinity },
  );

  async function locate(): Promise<void> {
    setIsLocating(true);
    const position = await findPosition();
    if (position) await onChoose(position);
    else toast(t("weather.watch.noPosition"));
    setIsLocating(false);
  }

  return (
    <>
      <SearchBox
        label={t("weather.watch.search")}
        value={typed}
        onChange={setTyped}
      />
      {enabled ? (
        <FromServer query={query}>
          {({ towns }) =>
            towns.length === 0 ? (
              <Text colour="muted">{t("weather.watch.noTowns")}</Text>
            ) : (
              <ListGroup>
                {towns.map((town) => (
                  <ListRow
                    acts
                    key={`${town.lat},${town.lng}`}
                    icon="map-marker-radius-outline"
                    title={town.name}
                    onPress={() => {
                      setTyped("");
                      void onChoose(town);
                    }}
                  />
                ))}
              </ListGroup>
            )
          }
        </FromServer>
      ) : (
        <Button
          kind="secondary"
          icon="crosshairs-gps"
          label={t("weather.watch.here")}
          busy={isLocating}
          onPress={locate}
        />
      )}
    </>
  );
}
