import { z } from "zod";
import { exportKindSchema } from "../company/Activity";
import { inWorkspace } from "../core";
import { reportFilterSchema, reportSchema } from "./Report";

export const reportCalls = {
  getReport: {
    access: "admin",
    input: inWorkspace.extend({ filter: reportFilterSchema }),
    output: reportSchema,
  },
  exportReport: {
    access: "admin",
    input: inWorkspace.extend({
      filter: reportFilterSchema,
      /** As the app words it, for the file's last line. */
      disclaimer: z.string().min(1).max(2000),
    }),
    output: z.object({ text: z.string() }),
  },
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
      rows: z.int(),
      next: z.string().nullable(),
    }),
  },
} as const;
