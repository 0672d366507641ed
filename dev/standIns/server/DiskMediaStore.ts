import { SIGNED_URL_SECONDS } from "@hailstep/functions/src/media/MediaStore";
import type { MediaStore } from "@hailstep/functions/src/media/MediaStore";
import { createHmac, randomUUID } from "node:crypto";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export type DiskMedia = {
  folder: string;
  /** Where `serveMedia` answers. */
  address: string;
  secret: string;
};

export function mediaPath(folder: string, key: string): string {
  return path.join(folder, encodeURIComponent(key));
}

export function signatureOf(secret: string, key: string, end: string): string {
  return createHmac("sha256", secret).update(`${end} ${key}`).digest("hex");
}

/** Files on disk, behind addresses that are really signed and really expire. */
export function createDiskMediaStore(media: DiskMedia): MediaStore {
  const { folder, address, secret } = media;
  return {
    async put(key, { body }) {
      await mkdir(folder, { recursive: true });
      const part = path.join(folder, `${randomUUID()}.part`);
      try {
        await writeFile(part, body);
        await rename(part, mediaPath(folder, key));
      } finally {
        await rm(part, { force: true });
      }
    },
    async signedUrl(key, seconds = SIGNED_URL_SECONDS) {
      const expires = String(Date.now() + seconds * 1000);
      const signature = signatureOf(secret, key, expires);
      const query = new URLSearchParams({ expires, signature });
      return `${address}/${encodeURIComponent(key)}?${query}`;
    },
    remove: (key) => rm(mediaPath(folder, key), { force: true }),
  };
}
