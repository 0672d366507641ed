import { FORMAT } from "@hailstep/domain";
import type { SignedIn, User } from "@hailstep/domain";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { createHash } from "node:crypto";
import { v4 as uuid } from "uuid";
import { codeOf, untilUncontended, userRef } from "../core";
import type { Server } from "../core";

/**
 * Which user an address belongs to. Firebase's own record of addresses is not
 * used: with another provider left on, anyone could claim one there. The hash
 * has no key, so that accounts outlive a change of `CODE_SECRET`.
 */
export function accountRef(db: Firestore, email: string): DocumentReference {
  const id = createHash("sha256").update(email).digest("hex");
  return db.collection("accounts").doc(id);
}

/** The user of an address that the caller has proved, made on first use. */
export function userFor({ db, now }: Server, email: string): Promise<User> {
  return untilUncontended(async () => {
    const account = await accountRef(db, email).get();
    if (account.exists) {
      return (await userRef(db, account.get("userId")).get()).data() as User;
    }
    const user: User = {
      id: uuid(),
      email,
      displayName: "",
      createdAt: now().toISOString(),
      language: "en",
      stormAlerts: true,
      stormMail: null,
    };
    await db
      .batch()
      .create(account.ref, { format: FORMAT, userId: user.id })
      .create(userRef(db, user.id), { format: FORMAT, ...user })
      .commit();
    return user;
  });
}

export async function signIn({ auth }: Server, user: User): Promise<SignedIn> {
  await auth.createUser({ uid: user.id }).catch((error: unknown) => {
    if (codeOf(error) !== "auth/uid-already-exists") throw error;
  });
  return { token: await auth.createCustomToken(user.id), user };
}
