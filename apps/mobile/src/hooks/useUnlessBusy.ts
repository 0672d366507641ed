import { useRef } from "react";

/** Gives a way to act that does nothing while the last act is still under way. */
export function useUnlessBusy(): (act: () => Promise<void>) => Promise<void> {
  const isBusy = useRef(false);
  return async (act) => {
    if (isBusy.current) return;
    isBusy.current = true;
    await act().finally(() => (isBusy.current = false));
  };
}
