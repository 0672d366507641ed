import { AppState } from "react-native";

/** Reports each time that the app comes back to the front, until stopped. */
export function watchReturns(onReturn: () => void): () => void {
  const watch = AppState.addEventListener("change", (state) => {
    if (state === "active") onReturn();
  });
  return () => watch.remove();
}
