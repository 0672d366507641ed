import { encode } from "jpeg-js";
import { randomUUID } from "node:crypto";

export const JPEG = encode({
  width: 64,
  height: 48,
  data: Buffer.from(Array.from({ length: 64 * 48 * 4 }, (_, at) => at * 7)),
}).data;

/** The input of `uploadPhoto`, but for the workspace. */
export function upload(author, pinId, { full = JPEG, ...more } = {}) {
  return {
    photo: {
      id: randomUUID(),
      pinId,
      authorId: author.id,
      takenAt: "2026-05-04T15:00:00.000Z",
      isDated: true,
      lat: null,
      lng: null,
      tag: "roof",
      caption: "",
      ...more,
    },
    files: {
      full: full.toString("base64"),
      thumbnail: JPEG.toString("base64"),
    },
  };
}
