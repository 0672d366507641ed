import type { ReactNode } from "react";
import { Opening } from "../components/sync/Opening";
import { useOpenReplica } from "../hooks/sync/useOpenReplica";
import { ReplicaContext } from "../hooks/sync/useReplica";
import { ThemeProvider } from "./ThemeProvider";

type SyncProviderProps = { children: ReactNode };

/** Starts everything under it afresh for each user and workspace. */
export function SyncProvider({ children }: SyncProviderProps): ReactNode {
  const { key, state, replica, retry } = useOpenReplica();
  if (state === "opening" || state === "failed") {
    return (
      <ThemeProvider>
        <Opening hasFailed={state === "failed"} onRetry={retry} />
      </ThemeProvider>
    );
  }
  return (
    <ReplicaContext key={key} value={replica}>
      {children}
    </ReplicaContext>
  );
}
