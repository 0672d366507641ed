import type { FirebaseClient } from "@hailstep/mobile/src/lib/firebase/Client";
import type { FirebaseOptions } from "firebase/app";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import type { PreviewSettings } from "../PreviewSettings";

/** The app's own Firebase client, pointed at the emulators. */
export function connectEmulators(
  { projectId, host, ports }: PreviewSettings,
  connect: (options: FirebaseOptions) => FirebaseClient,
): FirebaseClient {
  const client = connect({ projectId, apiKey: "emulated" });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.db, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
