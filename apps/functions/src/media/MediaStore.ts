import type { Readable } from "node:stream";

export const SIGNED_URL_SECONDS = 600;

type MediaFile = { body: Uint8Array | Readable; contentType: string };

/** Private files: photos and backups. Only the server makes keys. */
export type MediaStore = {
  /** Stores the whole file, or nothing. A stream is not held in memory. */
  put(key: string, file: MediaFile): Promise<void>;
  /** An address that reads the file, in byte ranges too, until it expires. */
  signedUrl(key: string, seconds?: number): Promise<string>;
  /** Removing a file that is not there is no error. */
  remove(key: string): Promise<void>;
};
