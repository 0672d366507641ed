import {
  FORMAT,
  PHOTO_SIZES,
  newPhotoSchema,
  uploadStateSchema,
} from "@hailstep/domain";
import type { NewPhoto, PhotoSize } from "@hailstep/domain";
import type { KeyValueStore, Owner } from "@hailstep/sync";
import { attempt, sortBy } from "es-toolkit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { Failure } from "../Failure";
import { photoFileName } from "./Services";
import type { PhotoFiles } from "./Services";

const queuedSchema = newPhotoSchema.extend({
  format: z.literal(FORMAT),
  /** An uploaded photo stays until its row has reached the device. */
  uploadState: uploadStateSchema,
  attempts: z.int(),
  /** When the server last answered for it, in milliseconds. */
  triedAt: z.number(),
  reason: z.string().nullable(),
  /** The server may have it already, from a call whose reply was lost. */
  isRelabelled: z.boolean(),
});
export type QueuedPhoto = z.infer<typeof queuedSchema>;

const UNTRIED = {
  uploadState: "queued",
  attempts: 0,
  triedAt: 0,
  reason: null,
} as const;

const keyOf = (...parts: string[]): string => ["photo", ...parts].join("/");

/** An entry that this release cannot read is left in storage as it is. */
async function readUnder(
  store: KeyValueStore,
  prefix: string,
): Promise<QueuedPhoto[]> {
  const keys = (await store.getAllKeys()).filter((k) => k.startsWith(prefix));
  return (await store.multiGet(keys)).flatMap(([, text]) => {
    const [, photo] = attempt(() => queuedSchema.parse(JSON.parse(text ?? "")));
    return photo ?? [];
  });
}

export function isUnsent({ uploadState }: QueuedPhoto): boolean {
  return uploadState !== "uploaded";
}

/** In all of a user's workspaces. */
export async function countUnsentPhotos(
  store: KeyValueStore,
  userId: string,
): Promise<number> {
  return (await readUnder(store, keyOf(userId, ""))).filter(isUnsent).length;
}

/** One user's photos on their way to one workspace, each under its own key. */
export class PhotoQueue {
  readonly photos = createStore<readonly QueuedPhoto[]>(() => []);
  readonly opened: Promise<void>;

  constructor(
    private readonly store: KeyValueStore,
    readonly files: PhotoFiles,
    private readonly owner: Owner,
  ) {
    this.opened = readUnder(store, this.key("")).then((stored) =>
      this.photos.setState(sortBy(stored, ["takenAt"]), true),
    );
  }

  find(id: string): QueuedPhoto | undefined {
    return this.photos.getState().find((photo) => photo.id === id);
  }

  /** The entry comes first, so that no file is ever kept without one. */
  async add(photo: NewPhoto, uris: Record<PhotoSize, string>): Promise<void> {
    await this.opened;
    const queued: QueuedPhoto = {
      ...photo,
      ...UNTRIED,
      format: FORMAT,
      isRelabelled: false,
    };
    try {
      await this.store.setItem(this.key(photo.id), JSON.stringify(queued));
      for (const size of PHOTO_SIZES) {
        await this.files.keep(uris[size], photoFileName(photo.id, size));
      }
    } catch {
      await this.remove(photo.id);
      throw new Failure("photo_not_stored");
    }
    this.photos.setState((held) => [...held, queued], true);
  }

  /** Does nothing to a photo that has been removed. */
  async update(id: string, fields: Partial<QueuedPhoto>): Promise<void> {
    const before = this.find(id);
    if (!before) return;
    const after = { ...before, ...fields };
    this.photos.setState(
      (held) => held.map((photo) => (photo === before ? after : photo)),
      true,
    );
    await this.store.setItem(this.key(id), JSON.stringify(after));
  }

  /** Queues a failed photo again, or without an id all of them. */
  async retry(id?: string): Promise<void> {
    const failed = this.photos
      .getState()
      .filter((photo) => photo.uploadState === "failed")
      .filter((photo) => id === undefined || photo.id === id);
    await Promise.all(failed.map((photo) => this.update(photo.id, UNTRIED)));
  }

  async remove(id: string): Promise<void> {
    this.photos.setState((held) => held.filter((p) => p.id !== id), true);
    for (const size of PHOTO_SIZES) {
      await this.files.remove(photoFileName(id, size));
    }
    await this.store.removeItem(this.key(id));
  }

  private key(id: string): string {
    return keyOf(this.owner.userId, this.owner.workspaceId, id);
  }
}
