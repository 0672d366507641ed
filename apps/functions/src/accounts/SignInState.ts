import { addDays } from "date-fns/addDays";
import { Timestamp } from "firebase-admin/firestore";
import { Refusal, amend } from "../core";
import type { Server } from "../core";

/** One e-mail address's attempts to sign in. Times are in milliseconds. */
type SignInState = {
  /** Null once the code has been used. */
  codeHash: string | null;
  /** Of the used code and the attempt that used it. */
  repeatHash?: string | null;
  codeUntil: number;
  /** Wrong codes since the last sign-in or lock, across all codes sent. */
  wrong: number;
  lockedUntil: number;
};

const UNTRIED = { codeHash: null, codeUntil: 0, wrong: 0, lockedUntil: 0 };

/** Steps an address's state atomically, or refuses while it is locked. */
export function stepSignIn(
  { db, now, keyedHash }: Server,
  email: string,
  next: (state: SignInState) => SignInState,
): Promise<SignInState> {
  const ref = db.collection("signInCodes").doc(keyedHash("sign-in", email));
  return amend<SignInState>(ref, (state = UNTRIED) => {
    if (state.lockedUntil > now().getTime()) throw new Refusal("email_locked");
    return { ...next(state), expiresAt: Timestamp.fromDate(addDays(now(), 1)) };
  });
}
