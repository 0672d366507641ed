import { periodsOf, readingsIn, reportOf, sumByRep } from "@hailstep/domain";
import { tableRef } from "../core";
import type { Handler } from "../core";
import { recentIn } from "./RecentTotals";
import { WHOLE_TEAM, totalsIn } from "./StoredTotals";

export const getReport: Handler<"getReport"> = async (
  { workspaceId, filter },
  { db },
) => {
  const { repId, territoryId } = filter;
  const periods = periodsOf(filter);
  const queries = periods.map(({ collection, starts }) => {
    const all = tableRef(db, workspaceId, collection)
      .where("start", ">=", starts.from)
      .where("start", "<=", starts.to);
    return repId ? all.where("repId", "in", [repId, WHOLE_TEAM]) : all;
  });
  // All are read as of one moment, so a count that is being gathered shows once.
  const [shards, ...stored] = await db.runTransaction(
    (moment) =>
      Promise.all([
        moment.get(tableRef(db, workspaceId, "recentTotals")),
        ...queries.map((query) => moment.get(query)),
      ]),
    { readOnly: true },
  );

  const recent = shards.docs.flatMap(recentIn);
  const readings = periods.flatMap(({ collection, starts, days }, at) => {
    const parts = recent
      .filter((count) => count.collection === collection)
      .filter(({ start }) => start >= starts.from && start <= starts.to);
    return sumByRep([...parts, ...(stored[at]?.docs.flatMap(totalsIn) ?? [])])
      .filter((total) => total.repId === (repId ?? total.repId))
      .flatMap((total) => readingsIn(total, days));
  });
  return reportOf(readings, territoryId);
};
