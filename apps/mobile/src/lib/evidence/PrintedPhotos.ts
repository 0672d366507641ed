import { Image } from "expo-image";
import { Failure } from "../Failure";
import { photoFileName } from "../photos/Services";
import type { PhotoFiles } from "../photos/Services";
import type { ShownPhoto } from "../photos/ShownPhoto";
import { shrink } from "../photos/Shrink";
import type { PrintedPhoto } from "./PhotoBlocks";

async function jpegOf(
  { id, urls }: ShownPhoto,
  files: PhotoFiles,
): Promise<string | undefined> {
  const cacheKey = photoFileName(id, "full");
  const ownCopy = await files.uriOf(cacheKey);
  const image = await Image.loadAsync(ownCopy ?? { uri: urls?.full, cacheKey });
  const small = await shrink(image, "print").finally(() => image.release());
  return small.base64;
}

/** A case is never printed with one of its photos quietly left out. */
export async function printedPhoto(
  photo: ShownPhoto,
  files: PhotoFiles,
): Promise<PrintedPhoto> {
  const base64 = await jpegOf(photo, files).catch(() => undefined);
  if (!base64) throw new Failure("case_photo_missing");
  return { ...photo, base64 };
}
