import { periodsOf, readingsIn, reportOf } from "@hailstep/domain";
import { tableRef } from "../core";
import type { Handler } from "../core";
import { WHOLE_TEAM, totalsIn } from "./StoredTotals";

export const getReport: Handler<"getReport"> = async (
  { workspaceId, filter },
  { db },
) => {
  const { repId, territoryId } = filter;
  const readings = await Promise.all(
    periodsOf(filter).map(async ({ collection, starts, days }) => {
      // One query sees one moment, so a count that is being gathered shows once.
      const all = tableRef(db, workspaceId, collection)
        .where("start", ">=", starts.from)
        .where("start", "<=", starts.to);
      const asked = repId ? all.where("repId", "in", [repId, WHOLE_TEAM]) : all;
      return totalsIn(await asked.get())
        .filter((total) => total.repId === (repId ?? total.repId))
        .flatMap((total) => readingsIn(total, days));
    }),
  );
  return reportOf(readings.flat(), territoryId);
};
