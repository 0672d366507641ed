import { useCallback, useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";
import type { GalleryRefType } from "react-native-zoom-toolkit";
import { Palettes, Space } from "../../constants";
import { t } from "../../i18n";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { IconButton } from "../forms";
import { PhotoImage } from "./PhotoImage";

type PhotoGalleryProps = {
  photos: ShownPhoto[];
  index: number;
  onIndexChange(index: number): void;
};

/** Swipe between photos; pinch or double-tap to zoom. */
export function PhotoGallery(props: PhotoGalleryProps): ReactNode {
  const { photos, index, onIndexChange } = props;
  const gallery = useRef<GalleryRefType>(null);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const renderItem = useCallback(
    (photo: ShownPhoto) => (
      <View style={{ width, height }}>
        <PhotoImage photo={photo} size="thumbnail" fit="contain" />
        <PhotoImage photo={photo} size="full" fit="contain" />
      </View>
    ),
    [width, height],
  );

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <Gallery
        // It goes by index, so it starts anew when a photo comes or goes.
        key={photos.length}
        ref={gallery}
        data={photos}
        initialIndex={index}
        windowSize={3}
        maxScale={4}
        gap={Space.l}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        onIndexChange={onIndexChange}
      />
      <View style={styles.arrows}>
        <IconButton
          raised
          icon="chevron-left"
          label={t("photos.viewer.previous")}
          disabled={index === 0}
          onPress={() => gallery.current?.setIndex(index - 1)}
        />
        <IconButton
          raised
          icon="chevron-right"
          label={t("photos.viewer.next")}
          disabled={index === photos.length - 1}
          onPress={() => gallery.current?.setIndex(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: Palettes.dark.ground },
  arrows: {
    position: "absolute",
    left: Space.s,
    right: Space.s,
    bottom: Space.s,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
