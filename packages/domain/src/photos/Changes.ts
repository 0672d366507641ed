import type { Dependencies } from "@hailstep/sync";
import { z } from "zod";
import { idSchema, onPinRow, remove, update } from "../core";
import type { Change } from "../core";
import { photoLabelSchema } from "./Photo";

const refSchema = z.strictObject({ pinId: idSchema, photoId: idSchema });

function dependencies({ photoId }: { photoId: string }): Dependencies {
  return { alters: [photoId], needs: [] };
}

const labelSchema = refSchema.extend(photoLabelSchema.shape);

export const labelPhoto: Change<typeof labelSchema> = {
  schema: labelSchema,
  table: "photos",
  op: "update",
  dependencies,
  apply: ({ photoId: id, pinId, ...label }, { sight }) =>
    onPinRow(sight, "photos", { id, pinId }, (photo) => ({
      writes: [update("photos", { ...photo, ...label })],
    })),
};

export const removePhoto: Change<typeof refSchema> = {
  schema: refSchema,
  table: "photos",
  op: "delete",
  dependencies,
  apply: ({ photoId: id, pinId }, { sight }) =>
    onPinRow(sight, "photos", { id, pinId }, (photo) => ({
      writes: [remove("photos", photo)],
    })),
};
