import fc from "fast-check";
import {
  boundsAround,
  cellOf,
  coverOf,
  enclosingCells,
  haversineMiles,
} from "../src";

const between = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);

test("the cover of a circle stays small and holds every point in it", () => {
  fc.assert(
    fc.property(
      fc.record({ lat: between(18, 70), lng: between(-165, -66) }),
      between(-1, 1),
      between(-1, 1),
      (centre, north, east) => {
        const point = { lat: centre.lat + north, lng: centre.lng + east };
        const miles = haversineMiles(centre, point) + 1e-9;
        const cover = coverOf(boundsAround(centre, miles), 30);
        expect(cover.length).toBeLessThanOrEqual(30);
        expect(
          enclosingCells(cellOf(point)).filter((cell) => cover.includes(cell)),
        ).toHaveLength(1);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
