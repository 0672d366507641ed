import type { Persistence, ReactNativeAsyncStorage } from "firebase/auth";

// Only the React Native build has this export, and the typings leave it out.
declare module "firebase/auth" {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
