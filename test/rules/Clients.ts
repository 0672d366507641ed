import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { deleteApp, getApps, initializeApp } from "firebase/app";
import * as sdk from "firebase/firestore/lite";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

sdk.setLogLevel("silent");

export async function loadRules(projectId) {
  const rules = readFileSync(
    path.join(__dirname, "../../firestore.rules"),
    "utf8",
  );
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules },
  });
  await environment.cleanup();
}

/** Null for a denial. Any other error is the test's own fault, and is thrown. */
const unlessDenied = (request) =>
  request.catch((error) => {
    if (error.code !== "permission-denied") throw error;
    return null;
  });

/** What a phone can ask of Firestore, signed in as this user or not at all. */
export function clientOf(projectId, userId, provider = "custom") {
  const db = sdk.getFirestore(initializeApp({ projectId }, randomUUID()));
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(":");
  const mockUserToken = userId && {
    sub: userId,
    firebase: { sign_in_provider: provider },
  };
  sdk.connectFirestoreEmulator(db, host, Number(port), { mockUserToken });
  const wrote = (request) => unlessDenied(request.then(() => true));

  return {
    get: async (at) =>
      (await unlessDenied(sdk.getDoc(sdk.doc(db, at))))?.data(),
    async list(collection, ...filters) {
      const from = collection.startsWith("**/")
        ? sdk.collectionGroup(db, collection.slice(3))
        : sdk.collection(db, collection);
      const query = sdk.query(from, ...filters.map((f) => sdk.where(...f)));
      const found = await unlessDenied(sdk.getDocs(query));
      return found?.docs.map(({ ref }) => ref.path) ?? [];
    },
    set: (at, data) => wrote(sdk.setDoc(sdk.doc(db, at), data)),
    update: (at, data) => wrote(sdk.updateDoc(sdk.doc(db, at), data)),
    delete: (at) => wrote(sdk.deleteDoc(sdk.doc(db, at))),
  };
}

export const closeClients = () => Promise.all(getApps().map(deleteApp));
