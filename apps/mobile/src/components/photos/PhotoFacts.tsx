import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useMember, useTeam } from "../../hooks";
import { usePhotoActions } from "../../hooks/photos";
import { t, tCode } from "../../i18n";
import { photoPlace, photoTime } from "../../lib/photos/ShownPhoto";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { Tag } from "../feedback";
import { Button, IconButton } from "../forms";
import { Row, Text } from "../layout";
import { UploadTag } from "./UploadTag";

type PhotoFactsProps = { photo: ShownPhoto; onEdit(): void };

/** What is known of the photo in the viewer, and what can be done to it. */
export function PhotoFacts({ photo, onEdit }: PhotoFactsProps): ReactNode {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { userId, isAdmin } = useMember();
  const { nameOf } = useTeam();
  const { remove, retry } = usePhotoActions();
  const isOwn = photo.authorId === userId;
  return (
    <>
      <Row gap="xs">
        <Row fill wrap>
          <Tag label={t(`photos.tag_${photo.tag}`)} />
          <UploadTag photo={photo} />
        </Row>
        {isOwn && (
          <IconButton
            icon="pencil-outline"
            label={t("photos.label.title")}
            onPress={onEdit}
          />
        )}
        {(isOwn || isAdmin) && (
          <IconButton
            icon="trash-can-outline"
            colour="bad"
            label={t("photos.remove.action")}
            onPress={async () => (await remove(photo)) && navigation.goBack()}
          />
        )}
      </Row>
      {/* Its height is fixed, so that the picture keeps its place while paging. */}
      <ScrollView tabIndex={0} style={{ height: height / 9 }}>
        {photo.reason ? (
          <Text variant="label" colour="bad">
            {tCode(photo.reason)}
          </Text>
        ) : null}
        {photo.caption ? <Text variant="strong">{photo.caption}</Text> : null}
        <Text selectable variant="caption" colour="muted">
          {photoTime(photo)}
          {"\n"}
          {compact([nameOf(photo.authorId), photoPlace(photo)]).join(" · ")}
        </Text>
      </ScrollView>
      {photo.uploadState === "failed" && (
        <Button label={t("common.retry")} onPress={() => retry(photo.id)} />
      )}
    </>
  );
}
