import type { Profile } from "@hailstep/domain";
import { signInWithCustomToken, signOut } from "firebase/auth";
import { doc, runTransaction } from "firebase/firestore";
import { inTime } from "./Calls";
import type { FirebaseClient } from "./Client";

export async function openAccount(
  { auth }: FirebaseClient,
  token: string,
): Promise<void> {
  await inTime(signInWithCustomToken(auth, token));
}

export function closeAccount({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

/** A transaction, since offline a plain write neither lands nor fails. */
export function writeProfile(
  { db }: FirebaseClient,
  userId: string,
  fields: Partial<Profile>,
): Promise<void> {
  return inTime(
    runTransaction(
      db,
      async (transaction) => {
        transaction.update(doc(db, "users", userId), fields);
      },
      { maxAttempts: 1 },
    ),
  );
}
