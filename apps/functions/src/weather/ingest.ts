import { FileFault } from "@hailstep/noaa";
import { daysAfter, stormDayOf, stormDaysBack } from "@hailstep/storms";
import type { Feed } from "@hailstep/storms";
import { millisecondsInHour } from "date-fns/constants";
import { partition, pick } from "es-toolkit";
import * as logger from "firebase-functions/logger";
import type { Schedule } from "../core";
import { startJob } from "../jobs";
import type { Job } from "../jobs";
import { HostTrouble } from "./fetching/Download";
import type { Errand } from "./fetching/Errand";
import { openHost } from "./fetching/Host";
import type { Run } from "./fetching/Host";
import { isDue, readLedger, waitAfter, writeLedger } from "./fetching/Ledger";
import type { Ledger } from "./fetching/Ledger";
import { SOURCES } from "./fetching/Sources";
import { weatherSettings } from "./Settings";
import { reportHealth } from "./storing/Health";
import { OutOfTime } from "./storing/StoreDelivery";

const STEP_MS = 120_000;
const LONGEST_PAUSE_MS = 2 * millisecondsInHour;
/** A storm older than this many storm days is no longer news. */
const NEWS_DAYS = 3;

type Outcome = "done" | "missing" | "unreadable";

async function attempt(
  errand: Errand,
  run: Run,
  { entries }: Ledger,
): Promise<Outcome> {
  const triedAt = run.server.now().getTime();
  if (triedAt > run.deadline) throw new OutOfTime();
  const { doneAt = null, misses = 0, files = {} } = entries[errand.key] ?? {};
  // Until it is done it counts as missed, so one bad file never blocks the rest.
  entries[errand.key] = { triedAt, doneAt, misses: misses + 1, files };
  const host = openHost(run, files);
  try {
    if (!(await errand.run(host, doneAt))) return "missing";
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
    logger.warn("A weather file was not read", { cause: error.message });
    return "unreadable";
  }
  entries[errand.key] = {
    triedAt,
    doneAt: triedAt,
    misses: 0,
    files: host.files,
  };
  return "done";
}

/** The newest files first, which tell the source's health, and then the backlog. */
async function catchUp(
  errands: Errand[],
  run: Run,
  ledger: Ledger,
): Promise<void> {
  const { server, source } = run;
  const [newest, older] = partition(errands, (e) => e.restMinutes === 0);
  const outcomes: Outcome[] = [];
  for (const errand of newest)
    outcomes.push(await attempt(errand, run, ledger));
  const isAnswering = outcomes.includes("done");
  await reportHealth(
    server,
    source,
    isAnswering && !outcomes.includes("unreadable"),
  );
  if (!isAnswering) return;

  for (const errand of older) {
    if (isDue(errand, ledger.entries[errand.key], server.now().getTime())) {
      await attempt(errand, run, ledger);
    }
  }
  ledger.failures = 0;
}

/**
 * Fetches whatever a source owes. The ledger, not the cursor, holds the place,
 * so each step looks at today again before it goes on with the backfill.
 */
export const ingest: Job<{ feed: Feed }, true> = {
  kind: "ingestWeather",
  async step({ feed }, _, server) {
    const source = SOURCES[feed];
    const settings = weatherSettings(server.env);
    const now = server.now();
    const ledger = await readLedger(server, feed, source.address(settings));
    if (now.getTime() < ledger.notBefore) return { cursor: null };

    const today = stormDayOf(now);
    const days = stormDaysBack(today, daysAfter(today, -settings.WEATHER_DAYS));
    const newsDays = days
      .slice(0, NEWS_DAYS)
      .filter((day) => day >= stormDayOf(ledger.since));
    const deadline = now.getTime() + STEP_MS;
    const errands = source.errands(days, now);
    ledger.entries = pick(
      ledger.entries,
      errands.map(({ key }) => key),
    );
    try {
      await catchUp(
        errands,
        { server, settings, source, days, newsDays, deadline },
        ledger,
      );
    } catch (error) {
      if (error instanceof OutOfTime) return { cursor: true };
      if (!(error instanceof HostTrouble)) throw error;
      logger.warn("A weather source failed", { feed, cause: error.message });
      const wait = Math.max(
        waitAfter(++ledger.failures),
        error.retryAfterSeconds * 1000,
      );
      ledger.notBefore = now.getTime() + Math.min(wait, LONGEST_PAUSE_MS);
      await reportHealth(server, source, false);
    } finally {
      await writeLedger(server, feed, ledger);
    }
    return { cursor: null };
  },
};

export const ingestSchedules = Object.values(SOURCES).map(
  ({ feed, name, everyMinutes }): Schedule => ({
    name,
    schedule: `every ${everyMinutes} minutes`,
    async run(server) {
      // A job logs no messages, so a wrong setting is named here.
      weatherSettings(server.env);
      await startJob(server, ingest, {
        id: name,
        workspaceId: null,
        params: { feed },
      });
    },
  }),
);
