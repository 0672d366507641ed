import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from "react";

type Stop = () => void;

/** Keeps something started for just as long as its screen is in front. */
export type WhileShown = (start: () => Stop) => Stop;

export const WhileShownContext = createContext<WhileShown>((start) => start());

/** Like `useSyncExternalStore`, but a covered screen catches up only on its return. */
export function useShownStore<T>(
  subscribe: (onChange: () => void) => Stop,
  get: () => T,
): T {
  const whileShown = useContext(WhileShownContext);
  const watch = useCallback(
    (onChange: () => void) =>
      whileShown(() => {
        const stop = subscribe(onChange);
        onChange();
        return stop;
      }),
    [whileShown, subscribe],
  );
  return useSyncExternalStore(watch, get);
}
