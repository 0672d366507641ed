import type { Subject } from "../core";
import { exportReport } from "./exportReport";
import { exportRows } from "./exportRows";
import { getReport } from "./getReport";

export const reports = {
  calls: { exportReport, exportRows, getReport },
} satisfies Subject;
