import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoColumns, usePinPhotos } from "../../hooks/photos";
import { t } from "../../i18n";
import { Button } from "../forms";
import { Section } from "../layout";
import { AddPhotos } from "./AddPhotos";
import { PhotoTile } from "./PhotoTile";
import { PhotoTrouble } from "./PhotoTrouble";

const MOST_SHOWN = 3;

type PinPhotosProps = { pinId: string; dealId?: string };

/** A pin's newest photos, and the way to add more. */
export function PinPhotos(props: PinPhotosProps): ReactNode {
  const { pinId } = props;
  const navigation = useNavigation();
  const shown = Math.min(MOST_SHOWN, usePhotoColumns());
  const { photos, setback } = usePinPhotos(pinId, shown);
  const count = photos.length;
  const seeAll = count > 0 && (
    <Button
      kind="plain"
      label={t("photos.seeAll", { count })}
      onPress={() => navigation.navigate("Photos", { pinId })}
    />
  );
  return (
    <Section title={t("photos.title")} aside={seeAll}>
      {count > 0 && (
        <View style={styles.strip}>
          {photos.slice(0, shown).map((photo) => (
            <View key={photo.id} style={{ width: `${100 / shown}%` }}>
              <PhotoTile
                photo={photo}
                onPress={() =>
                  navigation.navigate("Photo", { pinId, photoId: photo.id })
                }
              />
            </View>
          ))}
        </View>
      )}
      <PhotoTrouble photos={photos} setback={setback} />
      <AddPhotos {...props} tag="roof" count={count} />
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", margin: -2 },
});
