import type { Hazard } from "@hailstep/storms";
import type { Swath } from "./MeshFormat";

type Sighting = [hazard: Hazard, magnitude: number, lat: number, lng: number];

/** An invented storm. Its reports follow each other six minutes apart. */
export type SampleStorm = {
  /** At 0 it fell within the last full hour. No two storms share a day. */
  daysAgo: number;
  swath?: Swath;
  reports: Sighting[];
  finals?: Sighting[];
};

const between = (
  south: number,
  west: number,
  lat: number,
  lng: number,
): Pick<Swath, "from" | "to"> => ({
  from: { lat: south, lng: west },
  to: { lat, lng },
});

/** None of these happened. Three lie over the sample company's streets. */
export const SAMPLE_STORMS: SampleStorm[] = [
  {
    daysAgo: 0,
    swath: { ...between(35.6, -97.86, 35.68, -97.64), inches: 1.4, miles: 3 },
    reports: [],
  },
  {
    daysAgo: 2,
    swath: { ...between(35.42, -97.8, 35.55, -97.28), inches: 2.2, miles: 7 },
    reports: [
      ["hail", 1.25, 35.45, -97.69],
      ["wind", 64, 35.39, -97.6],
      ["hail", 2, 35.49, -97.56],
      ["hail", 1.75, 35.48, -97.5],
      ["hail", 1, 35.53, -97.38],
    ],
  },
  {
    daysAgo: 5,
    swath: { ...between(33.16, -97.05, 32.94, -96.4), inches: 3.2, miles: 9 },
    reports: [
      ["hail", 1.75, 33.11, -96.89],
      ["hail", 2.75, 33.05, -96.73],
      ["hail", 1.5, 32.99, -96.55],
    ],
  },
  {
    daysAgo: 9,
    swath: { ...between(35.18, -97.58, 35.26, -97.3), inches: 1.6, miles: 4 },
    reports: [["hail", 1.25, 35.22, -97.44]],
  },
  {
    daysAgo: 12,
    swath: {
      ...between(39.76, -104.95, 39.66, -104.65),
      inches: 1.9,
      miles: 5,
    },
    reports: [],
  },
  {
    daysAgo: 20,
    reports: [
      ["wind", 60, 35.51, -97.63],
      ["wind", 74, 35.52, -97.55],
      ["wind", 67, 35.6, -97.49],
    ],
  },
  {
    daysAgo: 130,
    swath: { ...between(35.56, -97.64, 35.44, -97.4), inches: 1.6, miles: 4 },
    reports: [
      ["hail", 1.25, 35.5, -97.52],
      ["wind", 58, 35.44, -97.47],
    ],
    finals: [
      ["hail", 1.5, 35.4965, -97.5164],
      ["wind", 60, 35.4412, -97.4688],
    ],
  },
];
