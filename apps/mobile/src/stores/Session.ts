import type { User, WorkspaceSummary } from "@hailstep/domain";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { keptAs } from "./Stored";

type Session = {
  user: User | null;
  /** As last listed, so that the picker works with no signal. */
  workspaces: WorkspaceSummary[];
  workspaceId: string | null;
};

export const SIGNED_OUT: Session = {
  user: null,
  workspaces: [],
  workspaceId: null,
};

/** Kept by the app itself: Firebase's first auth event waits for a network. */
export const useSession = create<Session>()(
  persist(() => SIGNED_OUT, keptAs<Session>("session")),
);

export function enterWorkspace(workspace: WorkspaceSummary): void {
  useSession.setState(({ workspaces }) => ({
    workspaceId: workspace.id,
    workspaces: workspaces.some(({ id }) => id === workspace.id)
      ? workspaces.map((held) => (held.id === workspace.id ? workspace : held))
      : [...workspaces, workspace],
  }));
}

/** Takes a workspace off the list, and leaves it if it is the open one. */
export function forgetWorkspace(id: string): void {
  useSession.setState(({ workspaces, workspaceId }) => ({
    workspaceId: workspaceId === id ? null : workspaceId,
    workspaces: workspaces.filter((workspace) => workspace.id !== id),
  }));
}
