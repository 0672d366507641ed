import { FORMAT, photoTagSchema } from "@hailstep/domain";
import type { LatLng } from "@hailstep/geo";
import type { KeyValueStore, Owner } from "@hailstep/sync";
import { attempt, noop } from "es-toolkit";
import * as ImagePicker from "expo-image-picker";
import { z } from "zod";
import { Failure } from "../Failure";
import { findPosition } from "../Location";
import { originOf } from "./Exif";
import type { Origin } from "./Exif";

const errandSchema = z.object({
  source: z.enum(["camera", "library"]),
  pinId: z.string(),
  tag: photoTagSchema,
  /** The deal whose screen the picker was opened from. */
  dealId: z.string().optional(),
  at: z.string(),
});
/** What the picker was opened for. It is stored, as Android may kill the app. */
export type Errand = z.infer<typeof errandSchema>;
export type PhotoTarget = Omit<Errand, "source" | "at">;
export type Picture = Origin & { uri: string };

const keyOf = ({ userId, workspaceId }: Owner): string =>
  `picking/${userId}/${workspaceId}`;

export function rememberErrand(
  store: KeyValueStore,
  owner: Owner,
  errand: Errand | null,
): Promise<void> {
  const storing = errand
    ? store.setItem(keyOf(owner), JSON.stringify({ ...errand, format: FORMAT }))
    : store.removeItem(keyOf(owner));
  return storing.catch(noop);
}

export async function interruptedErrand(
  store: KeyValueStore,
  owner: Owner,
): Promise<Errand | null> {
  const text = await store.getItem(keyOf(owner));
  return attempt(() => errandSchema.parse(JSON.parse(text ?? "")))[1];
}

/** Only the camera's picture is known to be of this moment and this place. */
function picturesOf(
  { assets }: ImagePicker.ImagePickerResult,
  { source, at }: Errand,
  here?: LatLng,
): Picture[] {
  return (assets ?? []).map(({ uri, exif }, index) => ({
    uri,
    // A millisecond apart, undated pictures stay in the order chosen.
    ...originOf(exif ?? {}, new Date(Date.parse(at) + index)),
    ...(source === "camera" && { isDated: true, ...here }),
  }));
}

/** Null where the camera is denied, or the phone has none. */
export async function takePicture(errand: Errand): Promise<Picture[] | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  // The photo never waits for a fix: it takes one that has come by then.
  let here: LatLng | undefined;
  void findPosition({ ask: false }).then((fix) => {
    if (fix) here = { lat: fix.lat, lng: fix.lng };
  });
  return ImagePicker.launchCameraAsync({ exif: true }).then(
    (result) => picturesOf(result, errand, here),
    () => null,
  );
}

export async function choosePictures(
  errand: Errand,
  selectionLimit: number,
): Promise<Picture[]> {
  const options = { exif: true, allowsMultipleSelection: true, selectionLimit };
  const result = await ImagePicker.launchImageLibraryAsync(options).catch(() =>
    Promise.reject(new Failure("photo_unreadable")),
  );
  return picturesOf(result, errand);
}

/** What the picker gave while the app was dead. */
export async function survivingPictures(errand: Errand): Promise<Picture[]> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result && "assets" in result ? picturesOf(result, errand) : [];
}
