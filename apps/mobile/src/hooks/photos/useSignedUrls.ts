import type { CallOutput } from "@hailstep/domain";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { difference } from "es-toolkit";
import { useEffect } from "react";
import { setbackOf } from "../../lib/Failure";
import type { Setback } from "../../lib/Failure";
import { callServer } from "../../lib/firebase/Calls";
import { useMember } from "../sync";
import { useServices } from "../useServices";

const CHECK_EVERY_MS = 15_000;

type Urls = CallOutput<"signPhotos">["urls"];
type Signed = { urls: Urls; asked: string[]; renewAt: number };

/**
 * One call signs all of these photos. A later one asks only for new ones, until
 * half of the addresses' life is spent.
 */
export function useSignedUrls(
  pinId: string,
  ids: readonly string[],
): { urls: Urls | undefined; setback: Setback | undefined } {
  const { firebase, now } = useServices();
  const { workspaceId } = useMember();
  const isWanted = useIsFocused() && ids.length > 0;
  const query = useQuery({
    queryKey: ["signPhotos", workspaceId, pinId],
    enabled: isWanted,
    refetchInterval: CHECK_EVERY_MS,
    async queryFn({ client, queryKey }): Promise<Signed> {
      const time = now().getTime();
      const last = client.getQueryData<Signed>(queryKey);
      const held = last && last.renewAt > time ? last : undefined;
      const photoIds = difference(ids, held?.asked ?? []);
      if (held && photoIds.length === 0) return held;

      const input = { workspaceId, pinId, photoIds };
      const signed = await callServer(firebase, "signPhotos", input);
      return {
        urls: { ...held?.urls, ...signed.urls },
        asked: [...(held?.asked ?? []), ...photoIds],
        renewAt: held?.renewAt ?? time + (signed.goodForSeconds * 1000) / 2,
      };
    },
  });

  const { data, refetch } = query;
  const isShort = isWanted && data && difference(ids, data.asked).length > 0;
  useEffect(() => {
    if (isShort) void refetch({ cancelRefetch: false });
  }, [isShort, data, refetch]);
  return { urls: data?.urls, setback: setbackOf(query) };
}
