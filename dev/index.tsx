import "@expo/metro-runtime";
import { startApp } from "@hailstep/mobile/Start";
import { connectFirebase } from "@hailstep/mobile/src/lib/firebase/Client";
import { indexedDBLocalPersistence } from "firebase/auth";
import { TextInput } from "react-native";
import { previewNow, previewSettings } from "./PreviewSettings";
import { createBrowserServices } from "./standIns/browser";
import { connectEmulators } from "./standIns/Emulated";

// The bottom sheet's text box calls this, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

const firebase = connectEmulators(previewSettings, (options) =>
  connectFirebase(options, indexedDBLocalPersistence),
);

startApp(createBrowserServices(firebase, previewNow));
