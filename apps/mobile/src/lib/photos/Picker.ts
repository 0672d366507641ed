import type { PhotoTag } from "@hailstep/domain";
import type { LatLng } from "@hailstep/geo";
import * as ImagePicker from "expo-image-picker";
import { Failure } from "../Failure";
import { findPosition } from "../Location";
import { spareOf } from "../Spares";
import { originOf } from "./Exif";
import type { Origin } from "./Exif";

/** What the picker was opened for. It is stored, as Android may kill the app. */
export type Errand = {
  source: "camera" | "library";
  pinId: string;
  tag: PhotoTag;
  /** The deal whose screen the picker was opened from. */
  dealId?: string;
  at: string;
};
export type PhotoTarget = Omit<Errand, "source" | "at">;
export type Picture = Origin & { uri: string };

export const { keep: rememberErrand, read: interruptedErrand } =
  spareOf<Errand>("picking");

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
