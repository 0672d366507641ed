import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import type { FirebaseOptions } from "firebase/app";
import { getReactNativePersistence } from "firebase/auth";
import { connectFirebase } from "./Client";
import type { FirebaseClient } from "./Client";

/** From `app.config.ts`, which stops a build that lacks them. */
export function firebaseSettings(): FirebaseOptions {
  return Constants.expoConfig?.extra?.firebase as FirebaseOptions;
}

/** Without this persistence a phone forgets its user at every restart. */
export function connectPhone(options: FirebaseOptions): FirebaseClient {
  return connectFirebase(options, getReactNativePersistence(AsyncStorage));
}
