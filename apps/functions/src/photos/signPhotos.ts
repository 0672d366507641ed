import { maySee, photos, visiblePin } from "@hailstep/domain";
import { readAll } from "@hailstep/sync";
import { Refusal } from "../core";
import type { Handler } from "../core";
import { SIGNED_URL_SECONDS } from "../media/MediaStore";
import { StoreView } from "../rows";

export const signPhotos: Handler<"signPhotos"> = async (
  { workspaceId, pinId, photoIds },
  { db, mediaStore, membership: actor },
) => {
  const view = new StoreView(db, workspaceId);
  const pin = await view.resolve(() => visiblePin({ view, actor }, pinId));
  if (!pin) throw new Refusal("not_found");

  const asked = await view.resolve(() =>
    readAll(photoIds, (id) => view.get("photos", id) ?? []).flat(),
  );
  const signed = asked
    .filter((photo) => photo.pinId === pinId)
    .filter((photo) => maySee(actor, photos.scopes(photo)))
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
