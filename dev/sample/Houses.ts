import type { LatLng } from "@hailstep/geo";
import { range } from "es-toolkit";

// Sample data: made-up streets and houses, laid over Oklahoma City.

export const SAMPLE_CENTRE: LatLng = { lat: 35.49, lng: -97.545 };

const STREETS = [
  "Ridge Cap Ln",
  "Gable St",
  "Soffit Ave",
  "Dormer Dr",
  "Eave Ct",
  "Rafter Rd",
  "Fascia Way",
  "Cupola Pl",
];
const HOUSES_A_STREET = 40;
/** In degrees. */
const BLOCK_DEPTH = 0.0009;
const SETBACK = 0.0002;
const LOT_WIDTH = 0.00024;

export type SampleHouse = LatLng & { address: string };

/** Street by street from the south, with odd numbers on the north side. */
export const SAMPLE_HOUSES: SampleHouse[] = STREETS.flatMap((street, row) =>
  range(HOUSES_A_STREET).map((place) => {
    const north =
      (row - (STREETS.length - 1) / 2) * BLOCK_DEPTH +
      (place % 2 === 0 ? SETBACK : -SETBACK);
    const east = (Math.floor(place / 2) - HOUSES_A_STREET / 4) * LOT_WIDTH;
    return {
      address: `${101 + place} ${street}`,
      lat: Number((SAMPLE_CENTRE.lat + north).toFixed(6)),
      lng: Number((SAMPLE_CENTRE.lng + east).toFixed(6)),
    };
  }),
);
