import type { CallInput, JobStatus } from "@hailstep/domain";
import { useMutation } from "@tanstack/react-query";
import type { UseMutationResult } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useMember, useServices } from "..";
import { t } from "../../i18n";
import { callServer } from "../../lib/firebase/Calls";
import { toast, toastError } from "../../stores";
import { useShareExport } from "./useShareExport";

const PART_TIMEOUT_MS = 60_000;
const NOT_BEGUN: JobStatus["progress"] = { done: 0, total: null };

type RowKind = CallInput<"exportRows">["what"];
type RowExport = UseMutationResult<void, unknown, RowKind> &
  Pick<JobStatus, "progress">;

/** Fetches a file part by part and shares it. Leaving the screen stops it. */
export function useRowExport(): RowExport {
  const { firebase } = useServices();
  const { workspaceId } = useMember();
  const share = useShareExport();
  const [progress, setProgress] = useState(NOT_BEGUN);
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function run(what: RowKind): Promise<void> {
    const input: CallInput<"exportRows"> = { workspaceId, what, after: null };
    let [text, lines] = ["", 0];
    setProgress(NOT_BEGUN);
    do {
      const part = await callServer(
        firebase,
        "exportRows",
        input,
        PART_TIMEOUT_MS,
      );
      if (!isShown.current) return;
      text += part.text;
      lines += part.lines;
      input.after = part.next;
      setProgress(({ done, total }) => ({
        done: done + part.rows,
        total: total ?? part.total,
      }));
    } while (input.after !== null);
    if (lines === 0) toast(t("reports.exports.empty"));
    else await share(what, text);
  }

  return { ...useMutation({ mutationFn: run, onError: toastError }), progress };
}
