import type { Dependencies } from "@hailstep/sync";
import { z } from "zod";
import { idSchema, maySee, remove, update } from "../core";
import type { Change, ChangeContext } from "../core";
import { photoLabelSchema, photos } from "./Photo";
import type { Photo } from "./Photo";

const refSchema = z.strictObject({ pinId: idSchema, photoId: idSchema });
type PhotoRef = z.infer<typeof refSchema>;

function dependencies({ photoId }: PhotoRef): Dependencies {
  return { alters: [photoId], needs: [] };
}

/** Neither change is refused without it: it is gone, or yet to reach the device. */
function visiblePhoto(
  { view, actor }: ChangeContext,
  { photoId }: PhotoRef,
): Photo | undefined {
  const photo = view.get("photos", photoId);
  return photo && maySee(actor, photos.scopes(photo)) ? photo : undefined;
}

const labelSchema = refSchema.extend(photoLabelSchema.shape);

export const labelPhoto: Change<typeof labelSchema> = {
  schema: labelSchema,
  table: "photos",
  op: "update",
  dependencies,
  apply({ tag, caption, ...ref }, context) {
    const photo = visiblePhoto(context, ref);
    const labelled = photo && { ...photo, tag, caption };
    return { writes: labelled ? [update("photos", labelled)] : [] };
  },
};

export const removePhoto: Change<typeof refSchema> = {
  schema: refSchema,
  table: "photos",
  op: "delete",
  dependencies,
  apply(ref, context) {
    const photo = visiblePhoto(context, ref);
    return { writes: photo ? [remove("photos", photo)] : [] };
  },
};
