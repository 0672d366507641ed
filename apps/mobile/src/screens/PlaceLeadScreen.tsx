import type { LatLng } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Callout, FromServer, Screen, Text } from "../components";
import { CREDITS_HEIGHT } from "../constants";
import { useCallMutation, useCallQuery, useMember } from "../hooks";
import { useHousesIn } from "../hooks/addresses";
import { useOpeningAsTab } from "../hooks/map";
import { useToastLift } from "../hooks/useToastClearance";
import { t } from "../i18n";
import { dotsAt } from "../lib/addresses/Drawing";
import { houseOfDoor } from "../lib/addresses/Lookup";
import { describeError } from "../lib/Failure";
import { MapCanvas } from "../map";
import type { Viewport } from "../map";
import type { ScreenProps } from "../navigation/Routes";
import { toast } from "../stores";

export function PlaceLeadScreen({
  route,
  navigation,
}: ScreenProps<"PlaceLead">): ReactNode {
  const { importId, part, line } = route.params;
  const ofImport = { workspaceId: useMember().workspaceId, importId };
  const report = useCallQuery("readImportReport", {
    ...ofImport,
    fromPart: part,
  });
  const lead = report.data?.unplaced.find((row) => row.line === line);
  const placing = useCallMutation("placeLead", { refreshes: ["readImport"] });
  const [view, setView] = useState<Viewport | null>(null);
  const [place, setPlace] = useState<LatLng>();
  const houses = useHousesIn(view?.bounds);
  const house = place && houseOfDoor(houses, place);
  const around = useOpeningAsTab(view);
  useToastLift(CREDITS_HEIGHT);

  function save(): void {
    if (!place) return;
    placing.mutate(
      { ...ofImport, part, line, place: { lat: place.lat, lng: place.lng } },
      {
        onSuccess() {
          toast(t("addresses.place.done"));
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      scrolls={false}
      footer={
        lead && (
          <>
            <Text variant="strong">
              {[lead.address, lead.name].filter(Boolean).join(" · ")}
            </Text>
            <Text variant="caption" colour="muted">
              {house
                ? t("addresses.place.near", { address: house.address })
                : t("addresses.place.hint")}
            </Text>
            {placing.error && (
              <Callout tone="bad" text={describeError(placing.error)} />
            )}
            <Button
              label={t("addresses.place.save")}
              disabled={!place}
              busy={placing.isPending}
              onPress={save}
            />
          </>
        )
      }
    >
      <FromServer query={report}>
        {() => (
          <MapCanvas
            fit={around}
            dots={dotsAt(houses)}
            markers={
              place && lead
                ? [
                    {
                      ...place,
                      id: "lead",
                      label: lead.address ?? "",
                      look: { kind: "pin", mark: lead.status },
                    },
                  ]
                : []
            }
            onPress={({ point }) => setPlace(point)}
            onLongPress={setPlace}
            onViewportChange={setView}
          />
        )}
      </FromServer>
    </Screen>
  );
}
