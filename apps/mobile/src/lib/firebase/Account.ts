import type { Profile } from "@hailstep/domain";
import { signInWithCustomToken, signOut } from "firebase/auth";
import { doc, getDocFromServer, updateDoc } from "firebase/firestore";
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

/**
 * Offline a write neither lands nor fails, so a read goes first. A transaction
 * would fail, but while its commit hangs, so does every listener.
 */
export async function writeProfile(
  { db }: FirebaseClient,
  userId: string,
  fields: Partial<Profile>,
): Promise<void> {
  const profile = doc(db, "users", userId);
  await inTime(getDocFromServer(profile));
  await inTime(updateDoc(profile, fields));
}
