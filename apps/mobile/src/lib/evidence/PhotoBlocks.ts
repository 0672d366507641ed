import type { NewPhoto } from "@hailstep/domain";
import { chunk, compact } from "es-toolkit";
import { t } from "../../i18n";
import { photoName, photoPlace, photoTime } from "../photos/ShownPhoto";
import { markup } from "@hailstep/file-formats";
import { group, paragraph } from "./Pages";
import type { Block } from "./Pages";

export const PHOTO_WIDTH = 350;
export const PHOTO_HEIGHT = 262;

/** A photo with its JPEG. */
export type PrintedPhoto = NewPhoto & { base64: string };

function figure(photo: PrintedPhoto, index: number, zone: string): Block {
  const width = PHOTO_WIDTH;
  const image = markup`<img alt="" src="data:image/jpeg;base64,${photo.base64}">`;
  const tag = photo.caption && t(`photos.tag_${photo.tag}`);
  return group(
    "photo",
    5,
    { ...image, height: PHOTO_HEIGHT },
    paragraph("body", `${index + 1}. ${photoName(photo)}`, { width }),
    paragraph("small", photoTime(photo, zone), { width }),
    paragraph("small", compact([tag, photoPlace(photo)]).join(" · "), {
      width,
    }),
  );
}

/** Two abreast. */
export function photoRows(photos: PrintedPhoto[], zone: string): Block[] {
  const figures = photos.map((photo, index) => figure(photo, index, zone));
  return chunk(figures, 2).map((pair) => ({
    ...markup`<div class="photos">${pair}</div>`,
    height: 14 + Math.max(...pair.map(({ height }) => height)),
  }));
}
