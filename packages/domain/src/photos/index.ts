import { labelPhoto, removePhoto } from "./Changes";
import { photos } from "./Photo";
import type { Photo } from "./Photo";

export * from "./Calls";
export * from "./Photo";

export type PhotoRows = { photos: Photo };
export type PhotoReason = "photo_too_large" | "photo_unreadable" | "pin_full";
export const photoTables = { photos };
export const photoServerTables = { photoFiles: { backup: "skip" } } as const;
export const photoChanges = { labelPhoto, removePhoto };
