import type { CallOutput, Import } from "@hailstep/domain";
import { isOver } from "@hailstep/domain";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { UseQueryResult } from "@tanstack/react-query";
import { sortBy } from "es-toolkit";
import { useEffect } from "react";
import { callServer } from "../../lib/firebase/Calls";
import { useMember } from "../sync";
import { useCallQuery } from "../useCall";
import { useJob } from "../useJob";
import type { WatchedJob } from "../useJob";
import { useServices } from "../useServices";

/** An import's record, read again whenever its job ends. */
export function useImport(importId: string): {
  query: UseQueryResult<Import>;
  job: WatchedJob | undefined;
} {
  const { workspaceId } = useMember();
  const query = useCallQuery("readImport", { workspaceId, importId });
  const job = useJob(query.data?.jobId);
  const hasEnded = isOver(job);
  const { refetch } = query;
  useEffect(() => void (hasEnded && refetch()), [hasEnded, refetch]);
  return { query, job };
}

export type Report = Omit<CallOutput<"readImportReport">, "nextPart">;

function joined({ pages }: { pages: Report[] }): Report {
  return {
    skipped: sortBy(
      pages.flatMap(({ skipped }) => skipped),
      ["line"],
    ),
    unplaced: pages.flatMap(({ unplaced }) => unplaced),
  };
}

/** Every row that an import skipped or could not place, fetched page by page. */
export function useImportReport({ id: importId, parts }: Import): {
  query: UseQueryResult<Report>;
  isWhole: boolean;
} {
  const { firebase } = useServices();
  const { workspaceId } = useMember();
  const query = useInfiniteQuery({
    queryKey: ["readImportReport", importId, parts],
    queryFn: ({ pageParam: fromPart }) =>
      callServer(firebase, "readImportReport", {
        workspaceId,
        importId,
        fromPart,
      }),
    initialPageParam: 0,
    getNextPageParam: ({ nextPart }) => nextPart,
    select: joined,
    staleTime: Infinity,
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isDue = hasNextPage && !isFetching && !isError;
  useEffect(() => void (isDue && fetchNextPage()), [isDue, fetchNextPage]);
  return { query, isWhole: query.isSuccess && !hasNextPage };
}
