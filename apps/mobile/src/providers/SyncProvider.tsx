import { Fragment } from "react";
import type { ReactNode } from "react";
import { useSession } from "../stores";

type SyncProviderProps = { children: ReactNode };

/** Starts everything under it afresh for each user and workspace. */
export function SyncProvider({ children }: SyncProviderProps): ReactNode {
  const { user, workspaceId } = useSession();
  return <Fragment key={`${user?.id}/${workspaceId}`}>{children}</Fragment>;
}
