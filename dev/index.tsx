import "@expo/metro-runtime";
import { App } from "@hailstep/mobile/App";
import { connectFirebase } from "@hailstep/mobile/src/lib/firebase/Client";
import { registerRootComponent } from "expo";
import { indexedDBLocalPersistence } from "firebase/auth";
import type { ReactNode } from "react";
import { TextInput } from "react-native";
import { previewNow } from "./PreviewSettings";
import { createBrowserServices } from "./standIns/browser";
import { connectEmulators } from "./standIns/Emulated";

// The bottom sheet's text box calls this, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

const firebase = connectEmulators((options) =>
  connectFirebase(options, indexedDBLocalPersistence),
);
const services = createBrowserServices(firebase, previewNow);

function Preview(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(Preview);
