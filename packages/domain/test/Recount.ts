import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import { countBy, sumBy, uniq, uniqBy } from "es-toolkit";
import { outcomeSchema, stageSchema } from "../src";

const keyed = (keys, valueOf) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)]));

/** A report counted plainly from raw visits and deals, with no totals. */
export function recount(rows, filter, timeZone) {
  const on = (time, pattern) => format(new TZDate(time, timeZone), pattern);
  const asked = [
    ...rows.visits.map((v) => ({ ...v, day: on(v.at, "yyyy-MM-dd") })),
    ...rows.deals.map((deal) => ({
      ...deal,
      repId: deal.assigneeId,
      day: on(deal.closedAt ?? deal.createdAt, "yyyy-MM-dd"),
    })),
  ].filter(
    ({ day, repId, site }) =>
      day >= filter.from &&
      day <= filter.to &&
      (!filter.repId || repId === filter.repId) &&
      (!filter.territoryId || site.territoryIds.includes(filter.territoryId)),
  );

  const visits = asked.filter(({ outcome }) => outcome);
  const doors = new Set(uniqBy(visits, (v) => v.pinId + v.repId + v.day));
  const figures = (some) => {
    const inStage = (stage) => some.filter((row) => row.stage === stage);
    return {
      doors: some.filter((row) => doors.has(row)).length,
      outcomes: keyed(
        outcomeSchema.options,
        (outcome) => some.filter((row) => row.outcome === outcome).length,
      ),
      deals: keyed(stageSchema.options, (stage) => inStage(stage).length),
      cents: keyed(stageSchema.options, (stage) =>
        sumBy(inStage(stage), ({ value }) => Math.round(value * 100)),
      ),
    };
  };
  const places = uniq(asked.flatMap(({ site }) => site.territoryIds));
  const hours = (isOpened) =>
    countBy(
      visits.filter(({ outcome }) => (outcome !== "no_answer") === isOpened),
      ({ at }) => on(at, "H"),
    );

  return {
    totals: figures(asked),
    reps: keyed(uniq(asked.map(({ repId }) => repId)), (id) =>
      figures(asked.filter(({ repId }) => repId === id)),
    ),
    territories: keyed(
      places.filter((id) => id === (filter.territoryId ?? id)),
      (id) => figures(asked.filter((r) => r.site.territoryIds.includes(id))),
    ),
    doorsByDay: countBy([...doors], ({ day }) => day),
    hours: { opened: hours(true), shut: hours(false) },
  };
}
