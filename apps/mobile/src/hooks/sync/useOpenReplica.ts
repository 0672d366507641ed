import { noop } from "es-toolkit";
import { useEffect, useState } from "react";
import { t } from "../../i18n";
import { attend } from "../../lib/sync/Attend";
import type { AppReplica } from "../../lib/sync/Model";
import { leaseReplica } from "../../lib/sync/Replicas";
import { toast, useSession } from "../../stores";
import { useServices } from "../useServices";

type Opening = {
  /** Differs for each user and workspace. */
  key: string;
  state: "unneeded" | "opening" | "open" | "failed";
  replica: AppReplica | null;
  retry(): void;
};

/** Opens the queue and copy of the session's workspace, from storage alone. */
export function useOpenReplica(): Opening {
  const services = useServices();
  const userId = useSession(({ user }) => user?.id);
  const workspaceId = useSession(
    (held) => held.workspaces.find(({ id }) => id === held.workspaceId)?.id,
  );
  const key = `${userId}/${workspaceId}`;
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState<Pick<Opening, "key" | "replica">>();

  useEffect(() => {
    const { workspaces } = useSession.getState();
    const workspace = workspaces.find(({ id }) => id === workspaceId);
    if (!userId || !workspace) return;
    let isWanted = true;
    let stopAttending = noop;
    const leasing = leaseReplica(services, userId, workspace).catch(() => null);
    void leasing.then((lease) => {
      if (!isWanted) return;
      setResult({ key, replica: lease?.replica ?? null });
      if (!lease) return;
      stopAttending = attend(lease.replica, services, () =>
        toast(t("sync.left", { name: workspace.name })),
      );
    });
    return () => {
      isWanted = false;
      stopAttending();
      setResult(undefined);
      void leasing.then((lease) => lease?.release());
    };
  }, [services, userId, workspaceId, key, tries]);

  const retry = (): void => setTries(tries + 1);
  const closed = { key, replica: null, retry };
  if (!userId || !workspaceId) return { ...closed, state: "unneeded" };
  if (result?.key !== key) return { ...closed, state: "opening" };
  return { ...result, retry, state: result.replica ? "open" : "failed" };
}
