import type { Dependencies } from "@hailstep/sync";
import { z } from "zod";
import { idSchema, maySee, refuse, remove, update } from "../core";
import type { Change, ChangeContext, Verdict, Write } from "../core";
import { photoLabelSchema, photos } from "./Photo";
import type { Photo } from "./Photo";

const refSchema = z.strictObject({ pinId: idSchema, photoId: idSchema });

function dependencies({ photoId }: { photoId: string }): Dependencies {
  return { alters: [photoId], needs: [] };
}

/** A missing photo is no fault: it is gone, or yet to come back to the device. */
function onPhoto(
  photoId: string,
  { view, actor }: ChangeContext,
  write: (photo: Photo) => Write,
): Verdict {
  const photo = view.get("photos", photoId);
  if (!photo) return { writes: [] };
  if (!maySee(actor, photos.scopes(photo))) return refuse("not_found");
  return { writes: [write(photo)] };
}

const labelSchema = refSchema.extend(photoLabelSchema.shape);

export const labelPhoto: Change<typeof labelSchema> = {
  schema: labelSchema,
  table: "photos",
  op: "update",
  dependencies,
  apply: ({ photoId, tag, caption }, context) =>
    onPhoto(photoId, context, (photo) =>
      update("photos", { ...photo, tag, caption }),
    ),
};

export const removePhoto: Change<typeof refSchema> = {
  schema: refSchema,
  table: "photos",
  op: "delete",
  dependencies,
  apply: ({ photoId }, context) =>
    onPhoto(photoId, context, (photo) => remove("photos", photo)),
};
