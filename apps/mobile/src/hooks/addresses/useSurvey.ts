import { sheetOf, surveySheet } from "@hailstep/file-formats";
import type { Survey } from "@hailstep/file-formats";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { describeImportError, pausing } from "../../lib/addresses/Reading";
import type { Draft } from "../../stores/Imports";

export type Surveying = { survey?: Survey; problem?: string; share: number };

/** Reads the whole file by its plan, and starts over whenever that is corrected. */
export function useSurvey({ id, sheets, plan }: Draft): Surveying {
  const [share, setShare] = useState(0);
  const { data, error } = useQuery({
    queryKey: ["survey", id, plan],
    retry: false,
    staleTime: "static",
    queryFn({ signal }) {
      setShare(0);
      return surveySheet(
        sheetOf(sheets, plan),
        plan,
        pausing(setShare, signal),
      );
    },
  });
  return {
    survey: data,
    problem: error ? describeImportError(error) : undefined,
    share,
  };
}
