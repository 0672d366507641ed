import { MAX_PHOTOS_PER_PIN } from "@hailstep/domain";
import { orderBy, unionBy } from "es-toolkit";
import { useMemo } from "react";
import type { Setback } from "../../lib/Failure";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { usePinRows } from "../sync";
import { useQueuedPhotos } from "./usePhotoQueue";
import { useSignedUrls } from "./useSignedUrls";

type PinPhotos = {
  photos: ShownPhoto[];
  isLoading: boolean;
  /** Why the uploaded ones have no address. */
  setback: Setback | undefined;
};

/** A pin's photos, newest first, with addresses for the first `shown` of them. */
export function usePinPhotos(pinId: string, shown = Infinity): PinPhotos {
  const { rows, isLoading } = usePinRows("photos", pinId);
  const queued = useQueuedPhotos();
  const known = useMemo(() => {
    const here = queued.filter((photo) => photo.pinId === pinId);
    const all = unionBy<ShownPhoto, string>(here, rows, ({ id }) => id);
    return orderBy(all, ["takenAt", "id"], ["desc"]);
  }, [pinId, queued, rows]);

  const stored = new Set<ShownPhoto>(rows);
  const wanted = known.slice(0, shown).filter((photo) => stored.has(photo));
  const { urls, setback } = useSignedUrls(
    pinId,
    wanted.slice(0, MAX_PHOTOS_PER_PIN).map(({ id }) => id),
  );
  const photos = useMemo(
    () => known.map((photo) => ({ ...photo, urls: urls?.[photo.id] })),
    [known, urls],
  );
  return { photos, isLoading, setback };
}
