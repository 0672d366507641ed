import { boundsOfPoints, boxArea, padBounds } from "@hailstep/geo";
import type { Ring } from "@hailstep/geo";
import { meshKey } from "@hailstep/noaa";
import { daysAfter, startOfStormDay, stormDayOf } from "@hailstep/storms";
import { addMinutes } from "date-fns/addMinutes";
import { millisecondsInHour, minutesInDay } from "date-fns/constants";
import { groupBy } from "es-toolkit";
import {
  alertFeature,
  spcText,
  standardTimeOf,
  stormEventsFile,
  stormEventsName,
} from "./Formats";
import type { Report } from "./Formats";
import type { Holdings } from "./Holdings";
import { gridOf, meshFile } from "./MeshFormat";
import { SAMPLE_STORMS } from "./SampleStorms";
import type { SampleStorm } from "./SampleStorms";

const after = (time: number, minutes: number): string =>
  addMinutes(time, minutes).toISOString();

/** Each storm lasts an hour: late in the afternoon, or the last that radar has. */
function startOf({ daysAgo }: SampleStorm, now: Date): number {
  return daysAgo > 0
    ? startOfStormDay(daysAfter(stormDayOf(now), -daysAgo)) +
        11 * millisecondsInHour
    : Math.floor(now.getTime() / millisecondsInHour - 1.25) *
        millisecondsInHour;
}

function timed(sightings: SampleStorm["reports"], start: number): Report[] {
  return sightings.map(([hazard, magnitude, lat, lng], index) => {
    return { hazard, magnitude, lat, lng, at: after(start, 12 + 6 * index) };
  });
}

/** The sample storms in NOAA's formats, dated back from `now`. */
export function sampleHoldings(now: Date): Holdings {
  const storms = SAMPLE_STORMS.map((storm) => {
    const start = startOf(storm, now);
    return { ...storm, start, day: stormDayOf(start) };
  });
  const years = groupBy(
    storms
      .flatMap(({ finals = [], start }) => timed(finals, start))
      .map((event, index) => ({ ...event, id: index + 1 })),
    (event) =>
      stormEventsName(parseInt(standardTimeOf(event)), stormDayOf(now)),
  );

  return {
    eventFiles: () => Object.keys(years),
    events: (name) => years[name] && stormEventsFile(years[name]),
    spc: (date) =>
      spcText(
        storms
          .filter(({ day }) => day.replaceAll("-", "").endsWith(date))
          .flatMap(({ reports, start }) => timed(reports, start)),
      ),
    mesh(name) {
      for (const { swath, start, day } of storms) {
        const windows = [
          [60, after(start, 60)],
          [minutesInDay, after(startOfStormDay(day), minutesInDay)],
        ] as const;
        const asked = windows.find(([minutes, end]) =>
          meshKey(minutes, end).endsWith(name),
        );
        if (swath && asked) return meshFile(gridOf(swath), asked[0], asked[1]);
      }
    },
    alerts: () =>
      storms.flatMap(({ swath, start }, index) => {
        if (!swath) return [];
        const box = padBounds(
          boundsOfPoints([swath.from, swath.to]),
          swath.miles,
        );
        return alertFeature({
          number: index + 1,
          sent: after(start, 2),
          ends: after(start, 60),
          ring: boxArea(box).coordinates[0] as Ring,
          hail: (Math.floor(swath.inches * 4) / 4).toFixed(2),
          wind: "60 MPH",
        });
      }),
  };
}
