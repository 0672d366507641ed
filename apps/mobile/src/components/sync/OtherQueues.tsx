import { useEffect } from "react";
import { useServices } from "../../hooks";
import { watchChances } from "../../lib/sync/Chances";
import { drainWorkspace } from "../../lib/sync/Drain";
import { useSession } from "../../stores";

const INTERVAL_MS = 120_000;

/** Sends what the user left queued in the workspaces that are not open. */
export function OtherQueues(): null {
  const services = useServices();
  useEffect(() => {
    function drain(): void {
      const { user, workspaces, workspaceId } = useSession.getState();
      if (!user) return;
      void Promise.allSettled(
        workspaces
          .filter(({ id }) => id !== workspaceId)
          .map((workspace) => drainWorkspace(services, user.id, workspace)),
      );
    }
    drain();
    const timer = setInterval(drain, INTERVAL_MS);
    const stop = watchChances(services.firebase, drain);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [services]);
  return null;
}
