import { logActivity } from "../company/Activity";
import type { Handler } from "../core";

export const noteReportExport: Handler<"noteReportExport"> = async (
  _,
  context,
) => {
  await logActivity(context, { kind: "exported", what: "report" });
  return {};
};
