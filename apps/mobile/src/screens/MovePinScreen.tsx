import { boundsOfPoints } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, Screen, Text } from "../components";
import { MissingPin } from "../components/pins";
import { CREDITS_HEIGHT } from "../constants";
import { useRow, useUnsavedGuard } from "../hooks";
import { usePinActions } from "../hooks/pins";
import { useToastLift } from "../hooks/useToastClearance";
import { t } from "../i18n";
import { formatCoordinate } from "../lib/Format";
import { accuracyCircles } from "../lib/map/Drawing";
import { MapCanvas, MapColours, pinMarker } from "../map";
import type { ScreenProps } from "../navigation/Routes";

export function MovePinScreen({
  route,
  navigation,
}: ScreenProps<"MovePin">): ReactNode {
  const { pinId } = route.params;
  const { row: pin, isLoading } = useRow("pins", pinId);
  const actions = usePinActions();
  const [place, setPlace] = useState<LatLng | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const release = useUnsavedGuard(place !== null);
  useToastLift(CREDITS_HEIGHT);
  if (!pin) return <MissingPin isLoading={isLoading} />;

  async function save(): Promise<void> {
    setIsSaving(true);
    const isMoved = place && (await actions.move(pinId, place));
    setIsSaving(false);
    if (!isMoved) return;
    release();
    navigation.goBack();
  }

  const way = { id: "way", colour: MapColours.line, width: 2 };
  return (
    <Screen
      scrolls={false}
      footer={
        <>
          <Text centred variant="label">
            {place ? formatCoordinate(place) : t("pins.move.hint")}
          </Text>
          <Button
            label={t("pins.move.save")}
            disabled={!place}
            busy={isSaving}
            onPress={save}
          />
        </>
      }
    >
      <MapCanvas
        fit={boundsOfPoints([pin])}
        circles={accuracyCircles(pinId, pin)}
        lines={place ? [{ ...way, points: [pin, place] }] : []}
        markers={[
          {
            ...pinMarker(pin, { isSelected: true }),
            ...place,
            draggable: true,
          },
        ]}
        onPress={({ point }) => setPlace(point)}
        onLongPress={setPlace}
        onDragEnd={(_, point) => setPlace(point)}
      />
    </Screen>
  );
}
