import { latLngSchema } from "@hailstep/geo";
import { z } from "zod";
import {
  hasLost,
  idSchema,
  siteSchema,
  siteScopes,
  textSchema,
  timeSchema,
} from "../core";
import type { Sight, Table } from "../core";
import { withSite } from "../pins/Pin";

export const MAX_PHOTO_BYTES = 20_000_000;
export const MAX_PHOTOS_PER_PIN = 200;

export const photoTagSchema = z.enum(["roof", "gutter", "siding", "other"]);
export type PhotoTag = z.infer<typeof photoTagSchema>;

/** What a photo's author can change. */
export const photoLabelSchema = z.strictObject({
  tag: photoTagSchema,
  caption: textSchema(200),
});
export type PhotoLabel = z.infer<typeof photoLabelSchema>;

/** What a device knows of a photo before the server has it. */
export const newPhotoSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  authorId: idSchema,
  takenAt: timeSchema,
  /** False where the picture carried no time, and `takenAt` is when it was added. */
  isDated: z.boolean(),
  lat: latLngSchema.shape.lat.nullable(),
  lng: latLngSchema.shape.lng.nullable(),
  ...photoLabelSchema.shape,
});
export type NewPhoto = z.infer<typeof newPhotoSchema>;

export const uploadStateSchema = z.enum(["queued", "uploaded", "failed"]);

const photoSchema = newPhotoSchema.extend({
  fileKey: z.string(),
  thumbnailKey: z.string(),
  /** A stored row is always uploaded. The others are states of a device's queue. */
  uploadState: uploadStateSchema,
  site: siteSchema,
});
export type Photo = z.infer<typeof photoSchema>;

export const photos: Table<Photo> = {
  schema: photoSchema,
  access: {
    owner: { field: "authorId" },
    ownerAlters: photoLabelSchema.keyof().options,
    ownerRemoves: true,
    forAdmins: { removes: true },
    derived: ["site"],
  },
  scopes: (photo) => siteScopes(photo.authorId, photo.site),
  following: "doors",
  lookup: { field: "pinId" },
  onPin: {
    moved: withSite,
    marks: (pin, before, after) => ({
      ...pin,
      photoCount: pin.photoCount + Number(!before) - Number(!after),
    }),
  },
  backup: "restore",
  erased: () => null,
};

/** A phone may still name a photo that has been deleted. */
export function isOrWasOnPin(
  sight: Sight,
  photoId: string,
  pinId: string,
): boolean {
  return (
    sight.get("photos", photoId)?.pinId === pinId ||
    hasLost(sight, "photos", photoId)
  );
}
