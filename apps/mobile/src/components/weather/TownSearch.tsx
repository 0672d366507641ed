import type { LatLng } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, SearchBox, Text } from "..";
import { t } from "../../i18n";
import { findPosition } from "../../lib/Location";
import { toast } from "../../stores";
import { TownRows } from "./TownRows";

type TownSearchProps = {
  onChoose(place: LatLng & { name?: string }): Promise<void>;
};

export function TownSearch({ onChoose }: TownSearchProps): ReactNode {
  const [typed, setTyped] = useState("");
  const [isLocating, setIsLocating] = useState(false);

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
      {typed.trim().length >= 2 ? (
        <TownRows
          typed={typed.trim()}
          none={<Text colour="muted">{t("weather.watch.noTowns")}</Text>}
          onChoose={(town) => {
            setTyped("");
            void onChoose(town);
          }}
        />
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
