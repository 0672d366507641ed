import type { CallInput, ExportKind, ReportFilter } from "@hailstep/domain";
import { useMutation } from "@tanstack/react-query";
import type { UseMutationResult } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useMember, useServices } from "..";
import { t } from "../../i18n";
import { disclaimerText } from "../../lib/Disclaimer";
import { callServer } from "../../lib/firebase/Calls";
import { fileNamePart } from "../../lib/sharing/Services";
import { toast, toastError } from "../../stores";
import { useToday } from "./useToday";

const PART_TIMEOUT_MS = 60_000;
const FILE_TYPES: Partial<Record<ExportKind, [string, string]>> = {
  territories: ["geojson", "application/geo+json"],
  appointments: ["ics", "text/calendar"],
};

type RowKind = CallInput<"exportRows">["what"];
type Export<Asked> = UseMutationResult<void, unknown, Asked>;

function useHandOver(): (what: ExportKind, text: string) => Promise<void> {
  const { share } = useServices();
  const company = fileNamePart(useMember().workspaceName);
  const today = useToday();
  return (what, text) => {
    const [ending, mimeType] = FILE_TYPES[what] ?? ["csv", "text/csv"];
    const name = `${company}-${what}-${today}.${ending}`;
    return share({ name, mimeType, text });
  };
}

export function useReportExport(): Export<ReportFilter> {
  const { firebase } = useServices();
  const { workspaceId } = useMember();
  const handOver = useHandOver();
  return useMutation({
    async mutationFn(filter) {
      const input = { workspaceId, filter, disclaimer: disclaimerText() };
      const { text } = await callServer(firebase, "exportReport", input);
      await handOver("report", text);
    },
    onError: toastError,
  });
}

/** Fetches a file part by part and shares it. Leaving the screen stops it. */
export function useRowExport(): Export<RowKind> & { rows: number } {
  const { firebase } = useServices();
  const { workspaceId } = useMember();
  const handOver = useHandOver();
  const [rows, setRows] = useState(0);
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function run(what: RowKind): Promise<void> {
    const input: CallInput<"exportRows"> = { workspaceId, what, after: null };
    let [text, count] = ["", 0];
    do {
      setRows(count);
      const part = await callServer(
        firebase,
        "exportRows",
        input,
        PART_TIMEOUT_MS,
      );
      if (!isShown.current) return;
      text += part.text;
      count += part.rows;
      input.after = part.next;
    } while (input.after !== null);
    if (count === 0) toast(t("reports.exports.empty"));
    else await handOver(what, text);
  }

  return { ...useMutation({ mutationFn: run, onError: toastError }), rows };
}
