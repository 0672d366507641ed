import { daysAfter } from "@hailstep/storms";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import {
  coverageOf,
  funnelOf,
  localTime,
  periodsOf,
  readingsIn,
  reportFromRows,
  reportOf,
  totalsOf,
  winRate,
} from "../..";
import { anyHistory, randomTeam } from "../../../test/RandomHistory";
import { recount } from "../../../test/Recount";
import { ROOF, testWorkspace } from "../../../test/TestWorkspace";

const CHICAGO = "America/Chicago";

function reportFrom(totals, filter) {
  const readings = periodsOf(filter).flatMap(({ collection, starts, days }) =>
    totals
      .filter((total) => total.collection === collection)
      .filter(
        ({ labels: { start } }) => start >= starts.from && start <= starts.to,
      )
      .filter(({ labels: { repId } }) => repId === (filter.repId ?? repId))
      .flatMap(({ labels, counts }) => readingsIn({ ...labels, counts }, days)),
  );
  return reportOf(readings, filter.territoryId);
}

const rawRows = (work) => ({
  visits: work.rows("visits"),
  deals: work.rows("deals"),
});

const anyAsking = fc.record({
  start: fc.noBias(fc.nat(120)),
  days: fc.oneof(fc.nat(9), fc.noBias(fc.nat(300))),
  rep: fc.nat(5),
  territory: fc.nat(3),
});

test("every report, from totals or on a phone, equals a recount of the raw rows, after any history", () => {
  const zones = fc.constantFrom(CHICAGO, "Pacific/Honolulu", "Asia/Kathmandu");
  const askings = fc.array(anyAsking, { minLength: 5, maxLength: 5 });
  let doors = 0;
  fc.assert(
    fc.property(anyHistory, zones, askings, (history, timeZone, asked) => {
      const { work, members, territories, play } = randomTeam();
      const totals = totalsOf(play(history), timeZone);
      for (const { start, days, rep, territory } of asked) {
        const from = daysAfter("2026-04-20", start);
        const filter = {
          from,
          to: daysAfter(from, days),
          repId: members[rep]?.id ?? null,
          territoryId: territories[territory]?.id ?? null,
        };
        const report = reportFrom(totals, filter);
        expect(report).toEqual(recount(rawRows(work), filter, timeZone));
        expect(reportFromRows(rawRows(work), filter, timeZone)).toEqual(report);
        doors += report.totals.doors;
      }

      const cells = totals.filter((t) => t.collection === "cellTotals");
      for (const { id } of territories) {
        const pins = work
          .rows("pins")
          .filter((p) => p.territoryIds.includes(id));
        expect(coverageOf(cells).get(id) ?? { pins: 0, unknocked: 0 }).toEqual({
          pins: pins.length,
          unknocked: pins.filter(({ status }) => status === "new").length,
        });
      }
    }),
    { seed: 9, numRuns: 60 },
  );
  expect(doors).toBeGreaterThan(200);
});

test.each([
  ["2026-05-05T02:30:00.000Z", "2026-05-04", 21],
  ["2026-05-05T05:00:00.000Z", "2026-05-05", 0],
  ["2026-11-02T05:30:00.000Z", "2026-11-01", 23],
  ["2026-03-09T05:30:00.000Z", "2026-03-09", 0],
])("F25: a knock at %s counts in Chicago on %s at hour %i", (at, day, hour) => {
  expect(localTime(at, CHICAGO)).toMatchObject({ day, hour });
});

test("an outcome writes two report totals, and a dropped pin none", () => {
  const work = testWorkspace();
  const rep = work.addMember();
  work.addTerritory([rep]);
  const pinId = randomUUID();
  const written = ({ edits }) =>
    totalsOf(edits, CHICAGO).map((t) => t.collection);

  expect(written(rep.save("dropPin", { pinId, ...ROOF }))).toEqual([
    "cellTotals",
  ]);
  const visit = { pinId, visitId: randomUUID(), outcome: "appointment" };
  expect(written(rep.save("logOutcome", visit)).sort()).toEqual([
    "cellTotals",
    "monthTotals",
    "weekTotals",
  ]);
});

test("a won deal counts in each step of the funnel, with its value", () => {
  const { totals } = reportOf([], null);
  expect(winRate(totals)).toBeNull();

  totals.doors = 9;
  Object.assign(totals.outcomes, {
    no_answer: 4,
    interested: 1,
    appointment: 5,
  });
  Object.assign(totals.deals, { inspected: 1, won: 1, lost: 3 });
  Object.assign(totals.cents, { inspected: 50, won: 1_200_000, lost: 7 });
  expect(winRate(totals)).toBe(0.25);
  expect(funnelOf(totals).map(Object.values)).toEqual([
    ["doors", 9, null],
    ["opened", 6, null],
    ["appointments", 5, null],
    ["inspected", 2, 12_000.5],
    ["proposal", 1, 12_000],
    ["won", 1, 12_000],
  ]);
});
