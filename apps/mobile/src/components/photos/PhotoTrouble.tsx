import type { ReactNode } from "react";
import { usePhotoActions } from "../../hooks/photos";
import { t } from "../../i18n";
import type { Setback } from "../../lib/Failure";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { Callout, SetbackNotice } from "../feedback";
import { Button } from "../forms";

type PhotoTroubleProps = {
  photos: readonly ShownPhoto[];
  setback: Setback | undefined;
};

/** Says why some photos do not show, or have not gone up. */
export function PhotoTrouble({
  photos,
  setback,
}: PhotoTroubleProps): ReactNode {
  const { retry } = usePhotoActions();
  const failed = photos.filter(({ uploadState }) => uploadState === "failed");
  return (
    <>
      <SetbackNotice
        setback={setback}
        text={t("photos.notLoaded")}
        offline={t("photos.noSignal")}
      />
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
