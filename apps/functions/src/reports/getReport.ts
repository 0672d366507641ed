import { periodsOf, readingsIn, reportOf } from "@hailstep/domain";
import type { PeriodTotal } from "@hailstep/domain";
import { tableRef } from "../core";
import type { Handler } from "../core";

export const getReport: Handler<"getReport"> = async (
  { workspaceId, filter },
  { db },
) => {
  const { repId, territoryId } = filter;
  const readings = await Promise.all(
    periodsOf(filter).map(async ({ collection, starts, days }) => {
      const all = tableRef(db, workspaceId, collection)
        .where("start", ">=", starts.from)
        .where("start", "<=", starts.to);
      const asked = repId === null ? all : all.where("repId", "==", repId);
      return (await asked.get()).docs.flatMap((stored) =>
        readingsIn(stored.data() as PeriodTotal, days),
      );
    }),
  );
  return reportOf(readings.flat(), territoryId);
};
