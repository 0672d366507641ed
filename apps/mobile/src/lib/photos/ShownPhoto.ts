import type { NewPhoto, Photo, PhotoSize } from "@hailstep/domain";
import { t } from "../../i18n";
import { formatCoordinate, formatDateTime } from "../Format";

/** A photo on a screen, whether the server has it yet or not. */
export type ShownPhoto = NewPhoto &
  Pick<Photo, "uploadState"> & {
    /** Why the server last refused it. */
    reason?: string | null;
    urls?: Record<PhotoSize, string>;
  };

export function photoName({ caption, tag }: NewPhoto): string {
  return caption || t(`photos.tag_${tag}`);
}

export function photoTime(photo: NewPhoto, zone?: string): string {
  const time = formatDateTime(photo.takenAt, zone);
  return t(photo.isDated ? "photos.taken" : "photos.undated", { time });
}

export function photoPlace({ lat, lng }: NewPhoto): string {
  return lat === null || lng === null ? "" : formatCoordinate({ lat, lng });
}
