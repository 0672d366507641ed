import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImageResult } from "expo-image-manipulator";

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** `edge` is the longer side, in pixels. */
const RENDITIONS = {
  full: { edge: 2048, compress: 0.8 },
  thumbnail: { edge: 480, compress: 0.6 },
  // WebKit prints no file's address, so a PDF carries its pictures inline.
  print: { edge: 900, compress: 0.65, base64: true },
};

/** An upright JPEG in the cache folder, whatever the source's format. */
export async function shrink(
  source: Source,
  rendition: keyof typeof RENDITIONS,
): Promise<ImageResult> {
  const { edge, ...saving } = RENDITIONS[rendition];
  const context = ImageManipulator.manipulate(source);
  const whole = await context.renderAsync();
  const side = whole.width >= whole.height ? "width" : "height";
  const small = await context
    .resize({ [side]: Math.min(whole[side], edge) })
    .renderAsync();
  try {
    return await small.saveAsync({ ...saving, format: SaveFormat.JPEG });
  } finally {
    // Each holds a bitmap, whose size the garbage collector does not feel.
    [context, whole, small].forEach((held) => held.release());
  }
}
