import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BAR_TEXT_GROWTH, Space } from "../../constants";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { Tag } from "../feedback";
import { TextGrowthContext, Touchable } from "../layout";
import { Icon } from "../media";
import { PhotoImage } from "./PhotoImage";
import { UploadTag } from "./UploadTag";

type PhotoTileProps = {
  photo: ShownPhoto;
  /** Given where photos are being chosen, and not opened. */
  chosen?: boolean;
  onPress(): void;
};

/** A square of a grid, as wide as its parent. */
export function PhotoTile(props: PhotoTileProps): ReactNode {
  const { photo, chosen, onPress } = props;
  const palette = usePalette();
  const state = t(`photos.states.${photo.uploadState}`);
  const tag = t(`photos.tag_${photo.tag}`);
  const name = compact([tag, photo.caption]).join(", ");
  return (
    <Touchable
      role={chosen === undefined ? "button" : "checkbox"}
      aria-checked={chosen}
      aria-label={t("photos.tile", { name, state })}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: palette.mutedTint }]}
    >
      <Icon name="image-outline" colour="outline" size={32} />
      <PhotoImage photo={photo} size="thumbnail" />
      <View style={styles.badge}>
        <TextGrowthContext value={BAR_TEXT_GROWTH}>
          {photo.uploadState === "uploaded" ? (
            <Tag icon="cloud-check-outline" label={tag} />
          ) : (
            <UploadTag photo={photo} />
          )}
        </TextGrowthContext>
      </View>
      {chosen !== undefined && (
        <View style={[styles.box, { backgroundColor: palette.surface }]}>
          <Icon
            name={chosen ? "checkbox-marked" : "checkbox-blank-outline"}
            colour="chalk"
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    margin: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 3,
    overflow: "hidden",
  },
  badge: { position: "absolute", top: 0, left: 0, maxWidth: "100%" },
  box: {
    position: "absolute",
    right: Space.xs,
    bottom: Space.xs,
    borderRadius: 3,
  },
});
