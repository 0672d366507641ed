import { reportCsv } from "@hailstep/file-formats/src/exports";
import { logActivity } from "../company/Activity";
import type { Handler } from "../core";
import { getReport } from "./getReport";
import { namesIn } from "./Names";

export const exportReport: Handler<"exportReport"> = async (input, context) => {
  const [report, names] = await Promise.all([
    getReport(input, context),
    namesIn(context),
    logActivity(context, { kind: "exported", what: "report" }),
  ]);
  return { text: reportCsv({ ...input, report }, names) };
};
