import NetInfo from "@react-native-community/netinfo";
import { watchReturns } from "../Foreground";
import type { FirebaseClient } from "../firebase/Client";
import { watchSignIn } from "../firebase/Remote";

// Our own requests tell whether the server is in reach, so no other is probed.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Reports each moment at which the server is worth another try: the app comes
 * to the front, the network changes, or the user is signed out or in.
 */
export function watchChances(
  firebase: FirebaseClient,
  onChance: () => void,
): () => void {
  let network: string | undefined;
  const stops = [
    watchReturns(onChance),
    watchSignIn(firebase, onChance),
    NetInfo.addEventListener(({ type, isConnected }) => {
      const former = network;
      network = `${type} ${isConnected}`;
      if (former && former !== network) onChance();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
