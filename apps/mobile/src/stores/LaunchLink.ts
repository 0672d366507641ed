import { Linking } from "react-native";
import { createStore } from "zustand";

const launchLink = createStore(() => ({ isTaken: false }));

/** The link that started the app, once. The system goes on reporting it. */
export async function takeLaunchLink(): Promise<string | null> {
  if (launchLink.getState().isTaken) return null;
  launchLink.setState({ isTaken: true });
  return Linking.getInitialURL();
}
