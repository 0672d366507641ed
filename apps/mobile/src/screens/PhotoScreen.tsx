import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { Missing, Screen } from "../components";
import { PhotoFacts, PhotoGallery, PhotoLabelForm } from "../components/photos";
import { usePinPhotos } from "../hooks/photos";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

export function PhotoScreen(props: ScreenProps<"Photo">): ReactNode {
  const { navigation, route } = props;
  const { pinId, photoId } = route.params;
  const { photos, isLoading } = usePinPhotos(pinId);
  const [isEditing, setIsEditing] = useState(false);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const title = photo
    ? t("common.progress", { done: index + 1, total: photos.length })
    : t("photos.viewer.title");
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!photo) {
    return (
      <Missing
        table="photos"
        title={t("photos.viewer.gone")}
        isLoading={isLoading}
      />
    );
  }
  if (isEditing) {
    return <PhotoLabelForm photo={photo} onClose={() => setIsEditing(false)} />;
  }
  return (
    <Screen
      scrolls={false}
      footer={<PhotoFacts photo={photo} onEdit={() => setIsEditing(true)} />}
    >
      <PhotoGallery
        photos={photos}
        index={index}
        onIndexChange={(to) =>
          navigation.setParams({ photoId: photos[to]?.id })
        }
      />
    </Screen>
  );
}
