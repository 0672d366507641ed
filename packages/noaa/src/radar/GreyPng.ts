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

/** Decodes a block, and tells whether it only repeats the value to its left. */
function unfilter(
  filter: number,
  given: Uint8Array,
  row: Uint8Array,
  above: Uint8Array,
  start: number,
  step: number,
): boolean {
  const end = Math.min(start + BLOCK, row.length);
  let unevenness = 0;
  for (let at = start; at < end; at++) {
    const left = row[at - step] as number;
    const guess = predict(
      filter,
      left,
      above[at] as number,
      above[at - step] as number,
    );
    const byte = (guess + (given[at] as number)) & 0xff;
    row[at] = byte;
    unevenness |= byte ^ left;
  }
  return unevenness === 0;
}

/** The first block from this one on that is not flat above, or is not all zeros. */
function nextBusyBlock(
  words: Int32Array,
  isFlat: Uint8Array,
  from: number,
): number {
  const uneven = isFlat.indexOf(0, from);
  const end = (uneven * BLOCK) >> 2;
  let at = (from * BLOCK) >> 2;
  while (at < end && words[at] === 0) at++;
  return Math.floor((at * 4) / BLOCK);
}

/**
 * Decodes one row after another, and adds its values of `least` or more. Nearly
 * all of a grid is flat. Under a flat block, every filter but the first turns
 * zeros into the same block again, so such blocks are left as they stand.
 */
function rowDecoder(
  { columns, bytesPerValue: step }: PngShape,
  least: number,
  values: Map<number, number>,
): (y: number, filter: number, bytes: Uint8Array) => void {
  const length = BLOCK + columns * step;
  const blocks = Math.ceil(length / BLOCK);
  const [row, above] = [new Uint8Array(length), new Uint8Array(length)];
  // The one past the end is never flat, and so ends every search.
  const isFlat = new Uint8Array(blocks + 1);
  const given = new Uint8Array(blocks * BLOCK);
  const words = new Int32Array(given.buffer);
  const pixels = new DataView(row.buffer);

  function collect(y: number, start: number): boolean {
    const count = values.size;
    for (let at = start; at < start + BLOCK && at < length; at += step) {
      const value = step === 2 ? pixels.getUint16(at) : pixels.getUint8(at);
      if (value >= least) values.set(y * columns + (at - BLOCK) / step, value);
    }
    return values.size > count;
  }

  return (y, filter, bytes) => {
    given.set(bytes, BLOCK);
    above.set(row);
    for (let block = 1; block < blocks; block++) {
      const edge = block * BLOCK;
      const isLeftSame =
        row[edge - 1] === above[edge - 1] &&
        row[edge - step] === above[edge - step];
      if (isLeftSame && filter > 0) block = nextBusyBlock(words, isFlat, block);
      if (block === blocks) break;
      const isEven = unfilter(filter, given, row, above, block * BLOCK, step);
      isFlat[block] = !collect(y, block * BLOCK) && isEven ? 1 : 0;
    }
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
  const decodeRow = rowDecoder(shape, least, values);
  for (let y = 0; y < rows; y++) {
    const filter = filtered.readUInt8(y * stride);
    if (filter > 4) return null;
    decodeRow(y, filter, filtered.subarray(y * stride + 1, (y + 1) * stride));
  }
  return values;
}
