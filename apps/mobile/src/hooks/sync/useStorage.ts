import { FORMAT } from "@hailstep/domain";
import { copySize, ownersIn, unsentIn } from "@hailstep/sync";
import type { KeyValueStore } from "@hailstep/sync";
import { useMutation, useQuery } from "@tanstack/react-query";
import { sum } from "es-toolkit";
import { countUnsentPhotos } from "../../lib/photos";
import { freeSpace } from "../../lib/sync/Replicas";
import { useSession } from "../../stores";
import { useServices } from "../useServices";

/** Gives a way to count the user's unsent changes and photos in all workspaces. */
export function useCountUnsent(): () => Promise<number> {
  const { store } = useServices();
  return async () => {
    const userId = useSession.getState().user?.id;
    if (!userId) return 0;
    const own = (await ownersIn(store)).filter((o) => o.userId === userId);
    const queues = await Promise.all(own.map((o) => unsentIn(store, o)));
    return queues.flat().length + (await countUnsentPhotos(store, userId));
  };
}

async function measure(store: KeyValueStore): Promise<number> {
  const owners = await ownersIn(store);
  return sum(await Promise.all(owners.map((o) => copySize(store, o, FORMAT))));
}

type Storage = {
  /** What the copies of all workspaces take, once it is known. */
  bytes: number | undefined;
  /** Resolves with the bytes freed. */
  free(): Promise<number>;
  isFreeing: boolean;
};

export function useStorage(): Storage {
  const { store } = useServices();
  const { data: bytes, refetch } = useQuery({
    queryKey: ["storageUsed"],
    gcTime: 0,
    queryFn: () => measure(store),
  });
  const { mutateAsync: free, isPending: isFreeing } = useMutation({
    async mutationFn() {
      const before = await measure(store);
      for (const owner of await ownersIn(store)) await freeSpace(store, owner);
      return before - ((await refetch()).data ?? before);
    },
  });
  return { bytes, free, isFreeing };
}
