import type { PhotoSize } from "@hailstep/domain";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../../hooks";
import { photoFileName } from "../../lib/photos/Services";
import { photoName } from "../../lib/photos/ShownPhoto";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";

type PhotoImageProps = {
  photo: ShownPhoto;
  size: PhotoSize;
  fit?: "cover" | "contain";
};

/** Fills its parent. With no signed address, it shows the device's own copy. */
export function PhotoImage({ photo, size, fit }: PhotoImageProps): ReactNode {
  const { photoFiles } = useServices();
  const name = photoFileName(photo.id, size);
  const url = photo.urls?.[size];
  const { data: ownCopy } = useQuery({
    queryKey: ["photoFile", name, photo.uploadState],
    queryFn: () => photoFiles.uriOf(name),
    placeholderData: (last, query) =>
      query?.queryKey[1] === name ? last : null,
    enabled: !url,
    gcTime: 0,
  });
  return (
    <Image
      accessibilityLabel={photoName(photo)}
      source={url ? { uri: url, cacheKey: name } : ownCopy}
      recyclingKey={name}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
