import type { CallOutput } from "@hailstep/domain";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMember, useServices } from "..";
import { callServer } from "../../lib/firebase/Calls";

type Entries = CallOutput<"listActivity">["entries"];

export function useActivity(): UseInfiniteQueryResult<Entries> {
  const { firebase } = useServices();
  const { workspaceId } = useMember();
  return useInfiniteQuery({
    queryKey: ["listActivity", workspaceId],
    gcTime: 0,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: after }) =>
      callServer(firebase, "listActivity", { workspaceId, after }),
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });
}
