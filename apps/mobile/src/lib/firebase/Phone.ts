import AsyncStorage from "@react-native-async-storage/async-storage";
import type { FirebaseOptions } from "firebase/app";
import { getReactNativePersistence } from "firebase/auth";
import { connectFirebase } from "./Client";
import type { FirebaseClient } from "./Client";

export function firebaseSettings(): FirebaseOptions {
  return {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
}

/** Without this persistence a phone forgets its user at every restart. */
export function connectPhone(options: FirebaseOptions): FirebaseClient {
  return connectFirebase(options, getReactNativePersistence(AsyncStorage));
}
