import { initializeApp } from "firebase/app";
import type { FirebaseOptions } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import type { Auth, Persistence } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import type { Firestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import type { Functions } from "firebase/functions";

export type FirebaseClient = {
  auth: Auth;
  db: Firestore;
  functions: Functions;
};

export function connectFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
