import { Refusal } from "../core";

export function refuseWhilePaused(workspace: {
  pausedBy: string | null;
}): void {
  if (workspace.pausedBy) throw new Refusal("paused");
}
