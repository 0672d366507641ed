import type { Subject } from "../core";
import { ROOMY } from "../core";
import { exportRows } from "./exportRows";
import { gather, gatherRepsTotals } from "./gatherRepsTotals";
import { gatherRecent, gatherTotals } from "./gatherTotals";
import { getReport } from "./getReport";
import { noteReportExport } from "./noteReportExport";

export const reports = {
  calls: { exportRows, getReport, noteReportExport },
  callOptions: { exportRows: ROOMY, getReport: ROOMY },
  jobs: [gather, gatherRecent],
  schedules: [gatherRepsTotals, gatherTotals],
} satisfies Subject;
