import { useNavigation } from "@react-navigation/native";
import { countBy, groupBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useRow } from "../../hooks";
import { usePhotoActions, useQueuedPhotos } from "../../hooks/photos";
import { t, tCode } from "../../i18n";
import { formatDoor } from "../../lib/Format";
import { isUnsent } from "../../lib/photos";
import type { QueuedPhoto } from "../../lib/photos";
import { Button } from "../forms";
import { ListGroup, ListRow, Section, Text } from "../layout";

type PinQueueProps = { pinId: string; photos: QueuedPhoto[] };

function PinQueue({ pinId, photos }: PinQueueProps): ReactNode {
  const navigation = useNavigation();
  const { row: pin } = useRow("pins", pinId);
  const { retry } = usePhotoActions();
  const { queued = 0, failed = 0 } = countBy(photos, (p) => p.uploadState);
  const reason = photos.find((p) => p.uploadState === "failed")?.reason;
  return (
    <ListRow
      icon="image-multiple-outline"
      title={pin ? formatDoor(pin) : t("photos.title")}
      detail={queued > 0 ? t("photos.waiting", { count: queued }) : undefined}
      onPress={() => navigation.navigate("Photos", { pinId })}
      actions={
        failed > 0 && (
          <Button
            kind="plain"
            label={t("common.retry")}
            onPress={() => photos.forEach(({ id }) => retry(id))}
          />
        )
      }
    >
      {reason ? (
        <Text variant="label" colour="bad">
          {t("photos.failed", { count: failed })} {tCode(reason)}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** The photos that have yet to reach the server, by pin. */
export function QueuedPhotos(): ReactNode {
  const unsent = useQueuedPhotos().filter(isUnsent);
  if (unsent.length === 0) return null;
  const byPin = groupBy(unsent, ({ pinId }) => pinId);
  return (
    <Section title={t("photos.title")}>
      <ListGroup>
        {Object.entries(byPin).map(([pinId, photos]) => (
          <PinQueue key={pinId} pinId={pinId} photos={photos} />
        ))}
      </ListGroup>
    </Section>
  );
}
