import { minBy } from "es-toolkit";
import fc from "fast-check";
import { deflateSync } from "node:zlib";
import { valuesFrom } from "../src/radar/GreyPng";

const COLUMNS = 101;

/** Only the data chunk, filtered as the PNG standard defines it. */
function pngOf(values, filters, step) {
  const bytes = values.flatMap((value) =>
    [value >> 8, value & 255].slice(-step),
  );
  const width = COLUMNS * step;
  const at = (y, x) => (y < 0 || x < 0 ? 0 : bytes[y * width + x]);
  const lines = filters.flatMap((filter, y) => [
    filter,
    ...Array.from({ length: width }, (_, x) => {
      const [a, b, c] = [at(y, x - step), at(y - 1, x), at(y - 1, x - step)];
      const paeth = minBy([a, b, c], (one) => Math.abs(a + b - c - one));
      return at(y, x) - [0, a, b, (a + b) >> 1, paeth][filter];
    }),
  ]);
  const data = deflateSync(Buffer.from(lines));
  const png = Buffer.concat([
    Buffer.alloc(12),
    Buffer.from("IDAT"),
    data,
    Buffer.alloc(4),
  ]);
  png.writeUInt32BE(data.length, 8);
  return png;
}

test.each([1, 2])(
  "patches on a flat grid of %d-byte values decode under any row filters",
  (step) => {
    const anyPatch = fc.tuple(
      fc.nat(COLUMNS * 6),
      fc.nat(250),
      fc.constantFrom(0, 29, 200, 255, 255 * step ** 2),
    );
    const anyFilters = fc.array(fc.nat(4), { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(
        fc.array(anyPatch, { maxLength: 6 }),
        anyFilters,
        (patches, filters) => {
          const values = Array(COLUMNS * 6).fill(29);
          patches.forEach(([from, count, value]) =>
            values.fill(value, from, from + count),
          );
          const shape = { columns: COLUMNS, rows: 6, bytesPerValue: step };
          expect(
            [...valuesFrom(pngOf(values, filters, step), shape, 200)].join(),
          ).toBe(
            [...values.entries()].filter(([, value]) => value >= 200).join(),
          );
        },
      ),
      { seed: 41, numRuns: 100 },
    );
  },
);
