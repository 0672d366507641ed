import type { Subject } from "../core";
import { ROOMY } from "../core";
import { exportReport } from "./exportReport";
import { exportRows } from "./exportRows";
import { getReport } from "./getReport";

export const reports = {
  calls: { exportReport, exportRows, getReport },
  callOptions: { exportReport: ROOMY, exportRows: ROOMY, getReport: ROOMY },
} satisfies Subject;
