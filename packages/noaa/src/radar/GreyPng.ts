import { inflateSync } from "node:zlib";

// A general decoder holds all 24.5 million values at once and takes twice as
// long. This one keeps two rows, and reports only the few values that matter.

export type PngShape = { columns: number; rows: number; bytesPerValue: number };

function compressedDataOf(png: Buffer): Buffer {
  const pieces: Buffer[] = [];
  for (let at = 8; at + 12 <= png.length;) {
    const end = at + 8 + png.readUInt32BE(at);
    if (png.toString("latin1", at + 4, at + 8) === "IDAT") {
      pieces.push(png.subarray(at + 8, end));
    }
    at = end + 4;
  }
  return Buffer.concat(pieces);
}

/** Rows are decoded in blocks of this many bytes, after one block of zeros. */
const BLOCK = 32;

/** What each of PNG's five filters expects a byte to be. */
function predict(
  filter: number,
  left: number,
  up: number,
  corner: number,
): number {
  if (filter === 0) return 0;
  if (filter === 1) return left;
  if (filter === 2) return up;
  if (filter === 3) return (left + up) >> 1;
  const fromLeft = Math.abs(up - corner);
  const fromUp = Math.abs(left - corner);
  const fromCorner = Math.abs(left + up - 2 * corner);
  if (fromLeft <= fromUp && fromLeft <= fromCorner) return left;
  return fromUp <= fromCorner ? up : corner;
}

/**
 * Decodes one row after another, and gives each one's values of `least` or more.
 * Nearly all of a grid is flat. Under a flat block, every filter but the first
 * turns zeros into the same block again, so that block is left as it stands.
 */
function rowDecoder(
  { columns, bytesPerValue: step }: PngShape,
  least: number,
): (filter: number, bytes: Uint8Array) => [column: number, value: number][] {
  const length = BLOCK + columns * step;
  const [row, above] = [new Uint8Array(length), new Uint8Array(length)];
  const isFlat = new Uint8Array(Math.ceil(length / BLOCK));
  const given = new Uint8Array(isFlat.length * BLOCK);
  const words = new Int32Array(given.buffer);
  const pixels = new DataView(row.buffer);

  return (filter, bytes) => {
    const found: [number, number][] = [];
    given.set(bytes, BLOCK);
    above.set(row);
    for (let block = 1; block < isFlat.length; block++) {
      const start = block * BLOCK;
      let changes = 0;
      for (let at = start >> 2; at < (start + BLOCK) >> 2; at++) {
        changes |= words[at] as number;
      }
      const isLeftSame =
        row[start - 1] === above[start - 1] &&
        row[start - step] === above[start - step];
      if (changes === 0 && isFlat[block] && isLeftSame && filter > 0) continue;

      const end = Math.min(start + BLOCK, length);
      let unevenness = 0;
      for (let at = start; at < end; at++) {
        const left = row[at - step] as number;
        row[at] =
          (given[at] as number) +
          predict(
            filter,
            left,
            above[at] as number,
            above[at - step] as number,
          );
        unevenness |= (row[at] as number) ^ left;
      }
      const foundBefore = found.length;
      for (let at = start; at < end; at += step) {
        const value = step === 2 ? pixels.getUint16(at) : pixels.getUint8(at);
        if (value >= least) found.push([(at - BLOCK) / step, value]);
      }
      isFlat[block] = unevenness === 0 && found.length === foundBefore ? 1 : 0;
    }
    return found;
  };
}

/** Whether a PNG is greyscale, not interlaced, and of this shape. */
export function hasShape(png: Buffer, shape: PngShape): boolean {
  return (
    png.length > 33 &&
    png.readUInt32BE(16) === shape.columns &&
    png.readUInt32BE(20) === shape.rows &&
    png[24] === shape.bytesPerValue * 8 &&
    png[25] === 0 &&
    png[28] === 0
  );
}

/** Each pixel of `least` or more, by its index. Null where data is missing. */
export function valuesFrom(
  png: Buffer,
  shape: PngShape,
  least: number,
): Map<number, number> | null {
  const { columns, rows, bytesPerValue } = shape;
  const stride = 1 + columns * bytesPerValue;
  const size = stride * rows;
  const filtered = inflateSync(compressedDataOf(png), {
    chunkSize: size + 64,
    maxOutputLength: size,
  });
  if (filtered.length < size) return null;

  const values = new Map<number, number>();
  const decodeRow = rowDecoder(shape, least);
  for (let y = 0; y < rows; y++) {
    const filter = filtered.readUInt8(y * stride);
    if (filter > 4) return null;
    const bytes = filtered.subarray(y * stride + 1, (y + 1) * stride);
    for (const [x, value] of decodeRow(filter, bytes)) {
      values.set(y * columns + x, value);
    }
  }
  return values;
}
