import { AppState } from "react-native";
import { enterWorkspace, forgetWorkspace, useSession } from "../../stores";
import type { Services } from "../Services";
import { fetchAhead } from "./Ahead";
import { watchChances } from "./Chances";
import type { AppReplica } from "./Model";

/** Keeps the session's name and role for this workspace true to the server's. */
function mirrorStanding(replica: AppReplica, onLeft: () => void): () => void {
  // What was stored or assumed may be older than the session's own list.
  let mirrored = replica.standing;
  return replica.watch(() => {
    const { standing } = replica;
    const { id, name, deletedAt } = standing.workspace;
    const { userId, role } = standing.membership;
    const { user, workspaceId } = useSession.getState();
    if (user?.id !== userId || workspaceId !== id) return;

    const isNews = standing !== mirrored;
    mirrored = standing;
    if (replica.status.hasEnded) {
      forgetWorkspace(id);
      onLeft();
    } else if (isNews) {
      enterWorkspace({ id, name, role, deletedAt });
    }
  });
}

/** Looks after the replica of the open workspace, until told to stop. */
export function attend(
  replica: AppReplica,
  { firebase, now }: Pick<Services, "firebase" | "now">,
  onLeft: () => void,
): () => void {
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "background") void replica.store();
  });
  const stops = [
    () => appState.remove(),
    watchChances(firebase, () => void replica.wake()),
    mirrorStanding(replica, onLeft),
    fetchAhead(replica, now),
  ];
  return () => stops.forEach((stop) => stop());
}
