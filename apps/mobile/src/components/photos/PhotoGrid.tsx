import type { ReactElement, ReactNode } from "react";
import { usePhotoColumns } from "../../hooks/photos";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { List } from "../layout";
import { PhotoTile } from "./PhotoTile";

type PhotoGridProps = {
  photos: readonly ShownPhoto[];
  header: ReactElement;
  footer?: ReactElement;
  chosenIds?: readonly string[];
  onPress(photoId: string): void;
};

/** Fills the screen, and loads only the thumbnails that are in view. */
export function PhotoGrid(props: PhotoGridProps): ReactNode {
  const { photos, header, footer, chosenIds, onPress } = props;
  const columns = usePhotoColumns();
  return (
    <List
      data={photos}
      extraData={chosenIds}
      numColumns={columns}
      drawDistance={1}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <PhotoTile
          photo={item}
          chosen={chosenIds?.includes(item.id)}
          onPress={() => onPress(item.id)}
        />
      )}
    />
  );
}
