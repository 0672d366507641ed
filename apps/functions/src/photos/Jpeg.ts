import { MAX_PHOTO_BYTES } from "@hailstep/domain";
import type { PhotoSize } from "@hailstep/domain";
import { attempt } from "es-toolkit";
import { decode } from "jpeg-js";
import { Refusal } from "../core";

const LIMITS = {
  full: { bytes: MAX_PHOTO_BYTES, megapixels: 25 },
  thumbnail: { bytes: 200_000, megapixels: 1 },
};

/** The bytes of a picture whose every pixel decodes. A header proves nothing. */
export function checkedJpeg(base64: string, size: PhotoSize): Buffer {
  const limit = LIMITS[size];
  if (Buffer.byteLength(base64, "base64") > limit.bytes) {
    throw new Refusal("photo_too_large");
  }
  const bytes = Buffer.from(base64, "base64");
  const [, picture] = attempt(() =>
    decode(bytes, {
      useTArray: true,
      formatAsRGBA: false,
      maxResolutionInMP: limit.megapixels,
    }),
  );
  if (!picture?.data.length) throw new Refusal("photo_unreadable");
  return bytes;
}
