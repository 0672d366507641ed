import { PUSH_TIMEOUT_MS } from "@hailstep/sync";
import type { Owner, Remote } from "@hailstep/sync";
import { onAuthStateChanged } from "firebase/auth";
import type { Failure } from "../Failure";
import type { Standing } from "../sync/Model";
import { callServer } from "./Calls";
import type { FirebaseClient } from "./Client";
import { firestoreListeners } from "./Listeners";

export function firebaseRemote(
  firebase: FirebaseClient,
  owner: Owner,
): Remote<Standing> {
  const { userId: authorId, workspaceId } = owner;
  return {
    ...firestoreListeners(firebase.db, owner),
    push: (changes) =>
      callServer(
        firebase,
        "pushChanges",
        { workspaceId, authorId, changes },
        PUSH_TIMEOUT_MS,
      ).catch(({ reason }: Failure) => {
        // A token that could not be renewed sends the call with no identity.
        const isStillIn = firebase.auth.currentUser?.uid === authorId;
        const isWeakSignal = reason === "signed_out" && isStillIn;
        return { failure: isWeakSignal ? "offline" : reason };
      }),
  };
}

/** Reports each time that Firebase drops the user, or has them back. */
export function watchSignIn(
  { auth }: FirebaseClient,
  onChange: () => void,
): () => void {
  let isFirst = true;
  return onAuthStateChanged(auth, () => {
    if (!isFirst) onChange();
    isFirst = false;
  });
}
