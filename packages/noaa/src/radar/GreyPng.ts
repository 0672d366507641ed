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

/** Rows start with this many zeros, which stand for the pixels to their left. */
const MARGIN = 4;

type Unfilter = (row: Uint8Array, above: Uint8Array, step: number) => void;

/** PNG's five row filters, by their numbers. */
const UNFILTERS: Unfilter[] = [
  () => {},
  (row, _, step) => {
    for (let lane = MARGIN; lane < MARGIN + step; lane++) {
      for (let at = lane, left = 0; at < row.length; at += step) {
        row[at] = left = (left + (row[at] as number)) & 0xff;
      }
    }
  },
  (row, above) => {
    for (let at = MARGIN; at < row.length; at++) {
      row[at] = (row[at] as number) + (above[at] as number);
    }
  },
  (row, above, step) => {
    for (let lane = MARGIN; lane < MARGIN + step; lane++) {
      for (let at = lane, left = 0; at < row.length; at += step) {
        const mean = (left + (above[at] as number)) >> 1;
        row[at] = left = (mean + (row[at] as number)) & 0xff;
      }
    }
  },
  (row, above, step) => {
    for (let lane = MARGIN; lane < MARGIN + step; lane++) {
      for (let at = lane, left = 0, corner = 0; at < row.length; at += step) {
        const up = above[at] as number;
        const guess = up === corner ? left : paeth(left, up, corner);
        row[at] = left = (guess + (row[at] as number)) & 0xff;
        corner = up;
      }
    }
  },
];

function paeth(left: number, up: number, corner: number): number {
  const fromLeft = Math.abs(up - corner);
  const fromUp = Math.abs(left - corner);
  const fromCorner = Math.abs(left + up - 2 * corner);
  if (fromLeft <= fromUp && fromLeft <= fromCorner) return left;
  return fromUp <= fromCorner ? up : corner;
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

/** The columns of a row that hold `least` or more. */
function columnsFrom(
  row: DataView,
  step: number,
  least: number,
): [column: number, value: number][] {
  const columns: [number, number][] = [];
  for (let at = 0, end = row.byteLength; at < end; at += step) {
    const value = step === 2 ? row.getUint16(at) : row.getUint8(at);
    if (value >= least) columns.push([at / step, value]);
  }
  return columns;
}

/** Each pixel of `least` or more, by its index. Null where data is missing. */
export function valuesFrom(
  png: Buffer,
  { columns, rows, bytesPerValue: step }: PngShape,
  least: number,
): Map<number, number> | null {
  const stride = 1 + columns * step;
  const size = stride * rows;
  const filtered = inflateSync(compressedDataOf(png), {
    chunkSize: size + 64,
    maxOutputLength: size,
  });
  if (filtered.length < size) return null;

  const values = new Map<number, number>();
  let above = new Uint8Array(MARGIN + stride - 1);
  let row = above.slice();
  for (let y = 0; y < rows; y++) {
    const unfilter = UNFILTERS[filtered[y * stride] as number];
    if (!unfilter) return null;
    row.set(filtered.subarray(y * stride + 1, (y + 1) * stride), MARGIN);
    unfilter(row, above, step);
    const view = new DataView(row.buffer, MARGIN);
    for (const [x, value] of columnsFrom(view, step, least)) {
      values.set(y * columns + x, value);
    }
    [above, row] = [row, above];
  }
  return values;
}
