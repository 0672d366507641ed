import { WARNING_EVENT, latestIssueIn, meshKey } from "@hailstep/noaa";
import { startOfStormDay, stormDayOf } from "@hailstep/storms";
import { addMinutes } from "date-fns/addMinutes";
import {
  millisecondsInHour,
  millisecondsInWeek,
  minutesInDay,
} from "date-fns/constants";
import { compact, range, uniq } from "es-toolkit";
import type { Errand, Source } from "./Errand";

const MAX_ALERT_PAGES = 40;

/** An errand for the first of these files that the host has. */
function fileErrand(restMinutes: number, ...paths: string[]): Errand {
  return {
    key: String(paths[0]),
    restMinutes,
    async run(host) {
      for (const path of paths) {
        if ((await host.ingest(path)) !== "missing") return true;
      }
      return false;
    },
  };
}

const stormEvents: Source = {
  feed: "events",
  name: "ingestStormEvents",
  everyMinutes: 360,
  address: (settings) => settings.WEATHER_EVENTS_URL,
  errands: (days) => [
    {
      key: "listing",
      restMinutes: 0,
      async run(host) {
        const listing = await host.readPage("");
        const years = uniq(days.map((day) => parseInt(day)));
        for (const name of compact(
          years.map((y) => latestIssueIn(listing, y)),
        )) {
          if ((await host.ingest(name)) === "missing") return false;
        }
        return listing.includes("StormEvents_details");
      },
    },
  ],
};

/** Late reports and corrections come for days, and now and then for weeks. */
function spcRestMinutes(daysOld: number): number {
  if (daysOld <= 1) return 0;
  if (daysOld <= 7) return 60;
  return (daysOld <= 60 ? 7 : 90) * minutesInDay;
}

const spcReports: Source = {
  feed: "spc",
  name: "ingestSpcReports",
  everyMinutes: 10,
  address: (settings) => settings.WEATHER_SPC_URL,
  errands: (days) =>
    days.map((day, daysOld) =>
      fileErrand(
        spcRestMinutes(daysOld),
        `${day.slice(2).replaceAll("-", "")}_rpts_filtered.csv`,
      ),
    ),
};

/** The running day's hours, and never fewer than the last two. */
function radarHours(now: Date): Errand[] {
  // A file arrives about ten minutes after its window ends.
  const last = Math.floor(addMinutes(now, -12).getTime() / millisecondsInHour);
  const first = startOfStormDay(stormDayOf(now)) / millisecondsInHour;
  return range(Math.max(2, last - first)).map((hoursOld) => {
    const end = new Date((last - hoursOld) * millisecondsInHour);
    return fileErrand(
      hoursOld < 2 ? 0 : Infinity,
      meshKey(60, end.toISOString()),
    );
  });
}

/** Where the file that closes a day is absent, the nearest stamp stands in. */
function radarDays(days: string[], now: Date): Errand[] {
  return days
    .map((day) => addMinutes(startOfStormDay(day), minutesInDay))
    .filter((end) => addMinutes(end, 45) <= now)
    .map((end) =>
      fileErrand(
        Infinity,
        ...[0, 30, -30].map((minutes) =>
          meshKey(minutesInDay, addMinutes(end, minutes).toISOString()),
        ),
      ),
    );
}

const radar: Source = {
  feed: "radar",
  name: "ingestRadar",
  everyMinutes: 15,
  address: (settings) => settings.WEATHER_RADAR_URL,
  errands: (days, now) => [...radarHours(now), ...radarDays(days, now)],
};

const toSeconds = (time: number): string =>
  new Date(time).toISOString().replace(/\.\d+/, "");

const warnings: Source = {
  feed: "warnings",
  name: "ingestWarnings",
  everyMinutes: 10,
  address: (settings) => settings.WEATHER_WARNINGS_URL,
  errands: (_, now) => [
    {
      key: "alerts",
      restMinutes: 0,
      async run(host, doneAt) {
        // The NWS keeps a week. An hour is read again, for late arrivals.
        const weekAgo = now.getTime() - millisecondsInWeek;
        const query = new URLSearchParams({
          event: WARNING_EVENT,
          status: "actual",
          start: toSeconds(
            Math.max(weekAgo, (doneAt ?? 0) - millisecondsInHour),
          ),
          end: toSeconds(now.getTime()),
          limit: "500",
        });
        for (let count = 0; count < MAX_ALERT_PAGES; count++) {
          const page = await host.ingest(`alerts?${query}`);
          if (page === "missing") return false;
          if (page === "unchanged" || !page.cursor) break;
          query.set("cursor", page.cursor);
        }
        return true;
      },
    },
  ],
};

export const SOURCES = {
  spc: spcReports,
  radar,
  events: stormEvents,
  warnings,
};
