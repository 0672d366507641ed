import "@expo/metro-runtime";
import type { SignedIn } from "@hailstep/domain";
import { startApp } from "@hailstep/mobile/Start";
import { openAccount } from "@hailstep/mobile/src/lib/firebase/Account";
import { connectFirebase } from "@hailstep/mobile/src/lib/firebase/Client";
import { useSession } from "@hailstep/mobile/src/stores";
import { indexedDBLocalPersistence } from "firebase/auth";
import { TextInput } from "react-native";
import { previewNow, previewSettings } from "./PreviewSettings";
import { createBrowserServices } from "./standIns/browser";
import { reportFontScale } from "./standIns/browser/FontScale";
import { connectEmulators } from "./standIns/Emulated";

// The bottom sheet's text box calls this, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

reportFontScale(previewSettings.fontScale ?? 1);

const firebase = connectEmulators(previewSettings, (options) =>
  connectFirebase(options, indexedDBLocalPersistence),
);

// The journeys that are not about signing in bring what `verifyCode` would give.
Object.assign(globalThis, {
  async signInWith({ token, user }: SignedIn): Promise<void> {
    await openAccount(firebase, token);
    useSession.setState({ user });
  },
});

startApp(createBrowserServices(firebase, previewNow));
