import type { PhotoTag } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { EmptyState, OnceFetched, Screen, Stack, Text } from "../components";
import {
  AddPhotos,
  PhotoGrid,
  PhotoTrouble,
  TagStrip,
} from "../components/photos";
import { Space } from "../constants";
import { useFollowDoors, useRow } from "../hooks";
import { usePinPhotos } from "../hooks/photos";
import { t } from "../i18n";
import { formatDoor } from "../lib/Format";
import type { ScreenProps } from "../navigation/Routes";

export function PhotosScreen(props: ScreenProps<"Photos">): ReactNode {
  const { pinId } = props.route.params;
  const { row: pin } = useRow("pins", pinId);
  useFollowDoors(pin ? [pin] : []);
  const { photos, isLoading, setback } = usePinPhotos(pinId);
  const [tag, setTag] = useState<PhotoTag | null>(null);
  const shown = tag ? photos.filter((photo) => photo.tag === tag) : photos;

  const header = (
    <Stack gap="m" style={{ padding: Space.l }}>
      {pin && <Text variant="heading">{formatDoor(pin)}</Text>}
      <TagStrip value={tag} onChange={setTag} />
      <PhotoTrouble photos={photos} setback={setback} />
      {tag && shown.length === 0 && (
        <Text colour="muted">{t("photos.noneTagged")}</Text>
      )}
      {photos.length === 0 && (
        <OnceFetched table="photos" isLoading={isLoading}>
          <EmptyState
            icon="camera-outline"
            title={t("photos.empty.title")}
            message={t("photos.empty.message")}
          />
        </OnceFetched>
      )}
    </Stack>
  );

  return (
    <Screen
      scrolls={false}
      footer={
        <AddPhotos
          isMainAction
          pinId={pinId}
          tag={tag ?? "roof"}
          count={photos.length}
        />
      }
    >
      <PhotoGrid
        photos={shown}
        header={header}
        onPress={(photoId) =>
          props.navigation.navigate("Photo", { pinId, photoId })
        }
      />
    </Screen>
  );
}
