import type { PhotoLabel } from "@hailstep/domain";
import { t } from "../../i18n";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { confirm, toastError } from "../../stores";
import { useSave } from "../sync";
import { usePhotoQueue } from "./usePhotoQueue";

type PhotoActions = {
  label(photo: ShownPhoto, label: PhotoLabel): Promise<void>;
  /** Asks first, and tells whether the photo went. */
  remove(photo: ShownPhoto): Promise<boolean>;
  /** One failed photo, or without an id all of them. */
  retry(id?: string): void;
};

export function usePhotoActions(): PhotoActions {
  const queue = usePhotoQueue();
  const save = useSave();
  return {
    async label({ id: photoId, pinId }, label) {
      const { uploadState = "uploaded" } = queue.find(photoId) ?? {};
      await queue.update(photoId, { ...label, isRelabelled: true });
      if (uploadState !== "uploaded") return;
      await save("labelPhoto", { pinId, photoId, ...label });
    },
    async remove({ id: photoId, pinId, uploadState }) {
      const isSent = uploadState === "uploaded";
      const isSure = await confirm({
        title: t("photos.remove.title"),
        message: t(isSent ? "photos.remove.message" : "photos.remove.unsent"),
        action: t("common.delete"),
        destructive: true,
      });
      if (!isSure) return false;
      try {
        // Even a queued photo may have landed, its reply lost.
        await save("removePhoto", { pinId, photoId });
        await queue.remove(photoId);
        return true;
      } catch (error) {
        toastError(error);
        return false;
      }
    },
    retry: (id) => void queue.retry(id).catch(toastError),
  };
}
