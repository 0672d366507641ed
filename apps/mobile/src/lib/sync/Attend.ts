import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { enterWorkspace, forgetWorkspace, useSession } from "../../stores";
import type { FirebaseClient } from "../firebase/Client";
import { watchSignIn } from "../firebase/Remote";
import { fetchAhead } from "./Ahead";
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
    if (replica.status.hasEnded || (isNews && deletedAt)) {
      forgetWorkspace(id);
      onLeft();
    } else if (isNews) {
      enterWorkspace({ id, name, role, deletedAt });
    }
  });
}

/** The phone's idea of its connection is a hint to try, and never forbids it. */
function watchNetwork(onChange: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const state = `${type} ${isConnected}`;
    if (last !== undefined && state !== last) onChange();
    last = state;
  });
}

/** Looks after the replica of the open workspace, until told to stop. */
export function attend(
  replica: AppReplica,
  firebase: FirebaseClient,
  onLeft: () => void,
): () => void {
  const wake = (): void => void replica.wake();
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") wake();
    if (state === "background") void replica.store();
  });
  const stops = [
    () => appState.remove(),
    watchNetwork(wake),
    watchSignIn(firebase, wake),
    mirrorStanding(replica, onLeft),
    fetchAhead(replica),
  ];
  return () => stops.forEach((stop) => stop());
}

// Our own requests tell whether the server is in reach, so no other is probed.
NetInfo.configure({ reachabilityShouldRun: () => false });
