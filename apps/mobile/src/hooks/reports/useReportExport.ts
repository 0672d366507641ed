import type { Report, ReportFilter } from "@hailstep/domain";
import { reportCsv } from "@hailstep/file-formats";
import { useMutation } from "@tanstack/react-query";
import type { UseMutationResult } from "@tanstack/react-query";
import { useMember, useRows, useServices, useTeam } from "..";
import { disclaimerText } from "../../lib/Disclaimer";
import { callServer } from "../../lib/firebase/Calls";
import { toastError } from "../../stores";
import { useShareExport } from "./useShareExport";

type Shown = { report: Report; filter: ReportFilter };

/** Shares the report that is on the screen, once the activity log has the export. */
export function useReportExport(): UseMutationResult<void, unknown, Shown> {
  const { firebase } = useServices();
  const { workspaceId, workspace } = useMember();
  const { nameOf } = useTeam();
  const territories = useRows("territories").rows;
  const share = useShareExport();
  return useMutation({
    async mutationFn(shown) {
      await callServer(firebase, "noteReportExport", { workspaceId });
      const places = new Map(territories.map(({ id, name }) => [id, name]));
      const text = reportCsv(
        { ...shown, disclaimer: disclaimerText() },
        {
          company: workspace.name,
          timeZone: workspace.timeZone,
          person: (id) => (id ? nameOf(id) : ""),
          territory: (id) => places.get(id ?? "") ?? "",
        },
      );
      await share("report", text);
    },
    onError: toastError,
  });
}
