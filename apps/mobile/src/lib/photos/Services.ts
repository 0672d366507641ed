import type { PhotoSize } from "@hailstep/domain";

/** A device's own copies of photos, by name and never by path: iOS moves those. */
export type PhotoFiles = {
  /** Takes a file out of the cache, which the system may empty. */
  keep(uri: string, name: string): Promise<void>;
  /** A kept file in base64, or null where it is gone. */
  read(name: string): Promise<string | null>;
  /** Copies a kept file to the image cache, so that it shows with no download. */
  cache(name: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Where a kept or cached file can be shown from. */
  uriOf(name: string): Promise<string | null>;
};

export type PhotoServices = {
  photoFiles: PhotoFiles;
  /** Prints Letter pages, and offers them to other apps. */
  sharePdf(document: { name: string; html: string }): Promise<void>;
};

/** Also the key in the image cache, since each signed address is different. */
export function photoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}
