import { MAX_PHOTOS_PER_PIN } from "@hailstep/domain";
import type { ReactNode } from "react";
import { useAddPhotos } from "../../hooks/photos";
import { t } from "../../i18n";
import type { PhotoTarget } from "../../lib/photos/Picker";
import { Button, ButtonRow } from "../forms";

type AddPhotosProps = PhotoTarget & {
  /** How many photos the pin has. */
  count: number;
  isMainAction?: boolean;
};

export function AddPhotos(props: AddPhotosProps): ReactNode {
  const { count, isMainAction, ...target } = props;
  const { add, busy } = useAddPhotos(target, MAX_PHOTOS_PER_PIN - count);
  return (
    <ButtonRow>
      <Button
        kind="secondary"
        icon="image-multiple-outline"
        label={t("photos.choose")}
        busy={busy === "library"}
        onPress={() => add("library")}
      />
      <Button
        kind={isMainAction ? "primary" : "secondary"}
        icon="camera-outline"
        label={t("photos.take")}
        busy={busy === "camera"}
        onPress={() => add("camera")}
      />
    </ButtonRow>
  );
}
