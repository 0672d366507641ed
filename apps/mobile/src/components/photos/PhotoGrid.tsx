import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Column } from "../../constants";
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
  const { width } = useWindowDimensions();
  return (
    <List
      data={photos}
      extraData={chosenIds}
      numColumns={width < Column.maxWidth ? 3 : 5}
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
