import { z } from "zod";
import { idSchema, inWorkspace, nothing } from "../core";
import { MAX_PHOTOS_PER_PIN, newPhotoSchema } from "./Photo";

/** Each photo is kept in these two sizes. */
export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const bySize = z.record(z.enum(PHOTO_SIZES), z.string());

export const photoCalls = {
  uploadPhoto: {
    access: "member",
    /** `files` are JPEGs in base64. A repeat of a call that landed does nothing. */
    input: inWorkspace.extend({
      photo: newPhotoSchema.strict(),
      files: bySize,
    }),
    output: nothing,
  },
  signPhotos: {
    access: "member",
    input: inWorkspace.extend({
      pinId: idSchema,
      photoIds: z.array(idSchema).max(MAX_PHOTOS_PER_PIN),
    }),
    /** `urls` is keyed by id, and leaves out any photo that has been deleted. */
    output: z.object({
      urls: z.record(z.string(), bySize),
      goodForSeconds: z.number(),
    }),
  },
} as const;
