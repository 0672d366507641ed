import { z } from "zod";
import { exportKindSchema } from "../company/Activity";
import { inWorkspace, nothing } from "../core";
import { reportFilterSchema, reportSchema } from "./Report";

export const reportCalls = {
  getReport: {
    access: "admin",
    input: inWorkspace.extend({ filter: reportFilterSchema }),
    output: reportSchema,
  },
  /** The phone writes that file itself, from the report and the names that it has. */
  noteReportExport: { access: "admin", input: inWorkspace, output: nothing },
  /** A file comes in parts, so that the server keeps no copy of it. */
  exportRows: {
    access: "admin",
    input: inWorkspace.extend({
      what: exportKindSchema.exclude(["report"]),
      /** The `next` of the part before. */
      after: z.string().max(200).nullable(),
    }),
    output: z.object({
      text: z.string(),
      /** The lines, events or outlines in `text`. */
      lines: z.int(),
      /** How many rows it went through, of the `total` that the first part gives. */
      rows: z.int(),
      total: z.int().nullable(),
      next: z.string().nullable(),
    }),
  },
} as const;
