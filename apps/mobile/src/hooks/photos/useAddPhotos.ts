import { useState } from "react";
import { t, tCode } from "../../i18n";
import { Failure, describeError } from "../../lib/Failure";
import { queuePictures } from "../../lib/photos/Intake";
import {
  choosePictures,
  rememberErrand,
  takePicture,
} from "../../lib/photos/Picker";
import type { Errand, PhotoTarget, Picture } from "../../lib/photos/Picker";
import { confirm, toast, toastError } from "../../stores";
import { useMember } from "../sync";
import { useServices } from "../useServices";
import { useUnlessBusy } from "../useUnlessBusy";
import { usePhotoQueue } from "./usePhotoQueue";

type Source = Errand["source"];
type AddPhotos = { add(source: Source): Promise<void>; busy: Source | null };

/** `room` is how many more photos the pin takes. */
export function useAddPhotos(target: PhotoTarget, room: number): AddPhotos {
  const { store, now } = useServices();
  const member = useMember();
  const queue = usePhotoQueue();
  const [busy, setBusy] = useState<Source | null>(null);
  const unlessBusy = useUnlessBusy();

  async function pick(source: Source): Promise<Picture[]> {
    const errand = { ...target, source, at: now().toISOString() };
    await rememberErrand(store, member, errand);
    if (source === "library") return choosePictures(errand, room);
    const taken = await takePicture(errand);
    if (taken) return taken;

    await rememberErrand(store, member, null);
    const wantsLibrary = await confirm({
      title: t("photos.cameraDenied.title"),
      message: t("photos.cameraDenied.message"),
      action: t("photos.cameraDenied.action"),
    });
    return wantsLibrary ? pick("library") : [];
  }

  async function keep(pictures: Picture[]): Promise<void> {
    const count = pictures.length;
    const shared = { ...target, authorId: member.userId };
    const failures = [
      ...(await queuePictures(queue, pictures.slice(0, room), shared)),
      ...pictures.slice(room).map(() => new Failure("pin_full")),
    ];
    if (failures.length > 0) {
      const added = count - failures.length;
      const why = describeError(failures[0]);
      toast(t("photos.partlyAdded", { added, count, why }));
    } else if (count > 0) {
      toast(t("photos.added", { count }));
    }
  }

  async function add(source: Source): Promise<void> {
    if (room <= 0) return toast(tCode("pin_full"));
    await unlessBusy(async () => {
      setBusy(source);
      await pick(source).then(keep, toastError);
      await rememberErrand(store, member, null);
      setBusy(null);
    });
  }

  return { add, busy };
}
