import {
  MILES_PER_DEGREE,
  RADIANS,
  boundsOfPoints,
  padBounds,
} from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { crc32, deflateSync, gzipSync } from "node:zlib";

/** A streak of hail that is largest halfway along, and ragged at its edges. */
export type Swath = { from: LatLng; to: LatLng; inches: number; miles: number };

/** Hail in millimetres, in rows from the north, on a grid of 0.01°. */
export type Grid = { north: number; west: number; rows: number[][] };

const STEP = 0.01;
const NO_HAIL = -1;

export const QUIET_GRID: Grid = {
  north: 35.005,
  west: -97.005,
  rows: [[NO_HAIL]],
};

function millimetresAt({ from, to, inches, miles }: Swath, at: LatLng): number {
  const squeeze = Math.cos(at.lat * RADIANS);
  const [dx, dy] = [(to.lng - from.lng) * squeeze, to.lat - from.lat];
  const [x, y] = [(at.lng - from.lng) * squeeze, at.lat - from.lat];
  const length = Math.hypot(dx, dy);
  const along = (2 * (x * dx + y * dy)) / length ** 2 - 1;
  const across = (2 * (x * dy - y * dx) * MILES_PER_DEGREE) / length / miles;
  const ragged =
    across * (1 + 0.2 * Math.sin(along * 11)) + 0.15 * Math.sin(along * 5);
  const size = inches - (inches - 1) * Math.hypot(along ** 2, ragged);
  return size > 0 ? size * 25.4 : NO_HAIL;
}

export function gridOf(swath: Swath): Grid {
  const box = padBounds(boundsOfPoints([swath.from, swath.to]), swath.miles);
  const north = Math.ceil(box.north / STEP) * STEP + STEP / 2;
  const west = Math.floor(box.west / STEP) * STEP + STEP / 2;
  const steps = (degrees: number): number[] =>
    Array.from({ length: Math.ceil(degrees / STEP) }, (_, at) => at * STEP);
  const rows = steps(north - box.south).map((down) =>
    steps(box.east - west).map((east) =>
      millimetresAt(swath, { lat: north - down, lng: west + east }),
    ),
  );
  return { north, west, rows };
}

/** Zeros, but for the given big-endian fields. */
function record(
  length: number,
  fields: [at: number, bytes: number, value: number][],
): Buffer {
  const bytes = Buffer.alloc(length);
  fields.forEach(([at, size, value]) =>
    bytes.writeUIntBE(Math.round(value), at, size),
  );
  return bytes;
}

function pngOf(rows: number[][], columns: number): Buffer {
  const chunk = (name: string, data: Buffer): Buffer[] => {
    const body = Buffer.concat([Buffer.from(name), data]);
    return [
      record(4, [[0, 4, data.length]]),
      body,
      record(4, [[0, 4, crc32(body)]]),
    ];
  };
  const lines = rows.map((row) =>
    record(
      1 + 2 * columns,
      row.map((mm, at) => [1 + 2 * at, 2, mm * 10 + 30]),
    ),
  );
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    ...chunk(
      "IHDR",
      record(13, [
        [0, 4, columns],
        [4, 4, rows.length],
        [8, 1, 16],
      ]),
    ),
    ...chunk("IDAT", deflateSync(Buffer.concat(lines))),
    ...chunk("IEND", Buffer.alloc(0)),
  ]);
}

/** A gzipped GRIB2 message, as MRMS writes an hour's or a day's largest hail. */
export function meshFile(
  { north, west, rows }: Grid,
  minutes: number,
  endedAt: string,
): Buffer {
  const columns = rows[0]?.length ?? 0;
  const [year = 0, ...clock] = endedAt.slice(0, 19).split(/\D/).map(Number);
  const sections: [number, Buffer][] = [
    [
      1,
      record(21, [
        [5, 2, 161],
        [12, 2, year],
      ]).fill(Buffer.from(clock), 14, 19),
    ],
    [
      3,
      record(72, [
        [30, 4, columns],
        [34, 4, rows.length],
        [46, 4, north * 1e6],
        [50, 4, (west + 360) * 1e6],
        [63, 4, STEP * 1e6],
        [67, 4, STEP * 1e6],
      ]),
    ],
    [
      4,
      record(34, [
        [9, 1, 3],
        [10, 1, minutes === 60 ? 30 : 34],
      ]),
    ],
    // 0xc1f00000 is the reference value, −30, as a float.
    [
      5,
      record(21, [
        [9, 2, 41],
        [11, 4, 0xc1f00000],
        [17, 2, 1],
        [19, 1, 16],
      ]),
    ],
    [6, record(6, [[5, 1, 255]])],
    [7, Buffer.concat([Buffer.alloc(5), pngOf(rows, columns)])],
  ];
  const body = Buffer.concat(
    sections.map(([number, bytes]) =>
      bytes.fill(
        record(5, [
          [0, 4, bytes.length],
          [4, 1, number],
        ]),
        0,
        5,
      ),
    ),
  );
  const header = record(16, [
    [6, 1, 209],
    [7, 1, 2],
    [12, 4, body.length + 20],
  ]).fill("GRIB", 0, 4);
  return gzipSync(Buffer.concat([header, body, Buffer.from("7777")]));
}
