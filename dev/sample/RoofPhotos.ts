import type { NewPhoto } from "@hailstep/domain";
import { encode } from "jpeg-js";
import { randomUUID } from "node:crypto";
import type { Phone } from "../drive";

/** The same number from 0 to 1 for the same input. */
function noise(input: number): number {
  return Math.abs(Math.sin(input * 12.9898) * 43758.5453) % 1;
}

/** Sample data: drawn shingles with a chalked hail mark, as a JPEG. */
export function roofPicture(seed: number, width = 640): Buffer {
  const height = (width * 3) / 4;
  const data = Buffer.alloc(width * height * 4);
  const warmth = noise(seed) * 30;
  const hit = { x: 0.25 + noise(seed + 1) / 2, y: 0.2 + noise(seed + 2) / 3 };
  for (let pixel = 0; pixel < width * height; pixel++) {
    const x = (pixel % width) / width;
    const y = Math.floor(pixel / width) / width;
    const course = Math.floor(y * 8);
    const along = x * 4 + course / 2;
    const fromHit = Math.hypot(x - hit.x, y - hit.y);
    const isShadow = (y * 8) % 1 > 0.9 || along % 1 < 0.03 || fromHit < 0.03;
    const tab = noise(seed + course * 9 + Math.floor(along));
    const grey = (isShadow ? 25 : 80 + tab * 35) + noise(pixel) * 25;
    const isChalk = Math.abs(fromHit - 0.08) < 0.006;
    const colour = isChalk ? [250, 225, 90] : [grey + warmth, grey + 8, grey];
    data.set(colour, pixel * 4);
  }
  return encode({ width, height, data }, 70).data;
}

/** Uploads a drawn picture as this phone would upload a photo. */
export async function uploadRoofPhoto(
  phone: Phone,
  picture: Buffer,
  photo: Pick<NewPhoto, "pinId" | "takenAt"> & Partial<NewPhoto>,
): Promise<void> {
  const base64 = picture.toString("base64");
  await phone.call("uploadPhoto", {
    files: { full: base64, thumbnail: base64 },
    photo: {
      id: randomUUID(),
      authorId: phone.id,
      isDated: true,
      lat: null,
      lng: null,
      tag: "roof",
      caption: "",
      ...photo,
    },
  });
}
