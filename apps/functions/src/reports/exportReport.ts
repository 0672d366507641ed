import { reportCsv } from "@hailstep/file-formats/src/exports";
import { compact } from "es-toolkit";
import { logActivity } from "../company/Activity";
import type { Handler } from "../core";
import { getReport } from "./getReport";
import { namesIn } from "./Names";

export const exportReport: Handler<"exportReport"> = async (input, context) => {
  const [report] = await Promise.all([
    getReport(input, context),
    logActivity(context, { kind: "exported", what: "report" }),
  ]);
  const { repId, territoryId } = input.filter;
  const names = await namesIn(context, {
    teammates: compact([repId, ...Object.keys(report.reps)]),
    territories: compact([territoryId, ...Object.keys(report.territories)]),
  });
  return { text: reportCsv({ ...input, report }, names) };
};
