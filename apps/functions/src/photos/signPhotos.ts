import { isOrWasOnPin } from "@hailstep/domain";
import { readAll } from "@hailstep/sync";
import { Refusal } from "../core";
import type { Handler } from "../core";
import { SIGNED_URL_SECONDS } from "../media/MediaStore";
import { StoreView } from "../rows";

export const signPhotos: Handler<"signPhotos"> = async (
  { workspaceId, pinId, photoIds },
  { db, mediaStore, membership, now },
) => {
  const view = new StoreView(db, workspaceId);
  const sight = view.seenBy(membership, now());
  const isSound = await view.resolve(
    () =>
      sight.get("pins", pinId) &&
      !readAll(photoIds, (id) => isOrWasOnPin(sight, id, pinId)).includes(
        false,
      ),
  );
  if (!isSound) throw new Refusal("not_found");

  const signed = photoIds
    .flatMap((id) => sight.get("photos", id) ?? [])
    .map(async ({ id, fileKey, thumbnailKey }) => {
      const full = await mediaStore.signedUrl(fileKey);
      const thumbnail = await mediaStore.signedUrl(thumbnailKey);
      return [id, { full, thumbnail }] as const;
    });
  return {
    urls: Object.fromEntries(await Promise.all(signed)),
    goodForSeconds: SIGNED_URL_SECONDS,
  };
};
