import type { ReactNode } from "react";
import { usePhotoActions } from "../../hooks/photos";
import { t } from "../../i18n";
import { describeError, isUnreachable } from "../../lib/Failure";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { Callout } from "../feedback";
import { Button } from "../forms";

type PhotoTroubleProps = { photos: readonly ShownPhoto[]; error: Error | null };

/** Says why some photos do not show, or have not gone up. */
export function PhotoTrouble({ photos, error }: PhotoTroubleProps): ReactNode {
  const { retry } = usePhotoActions();
  const failed = photos.filter(({ uploadState }) => uploadState === "failed");
  return (
    <>
      {error && (
        <Callout
          tone="caution"
          text={
            isUnreachable(error) ? t("photos.noSignal") : describeError(error)
          }
        />
      )}
      {failed.length > 0 && (
        <Callout tone="bad" text={t("photos.failed", { count: failed.length })}>
          <Button
            kind="secondary"
            label={t("common.retry")}
            onPress={() => failed.forEach(({ id }) => retry(id))}
          />
        </Callout>
      )}
    </>
  );
}
