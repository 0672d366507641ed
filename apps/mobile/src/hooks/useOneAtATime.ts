import { delay } from "es-toolkit";
import { useState } from "react";
import { toastError } from "../stores";
import { useUnlessBusy } from "./useUnlessBusy";

/** Longer than a triple tap, and shorter than the walk to any next door. */
const REST_MS = 500;

export type OneAtATime = {
  isResting: boolean;
  run(act: () => Promise<void>): Promise<void>;
};

/**
 * For buttons that move on to the next door or stage: a second tap that was
 * meant for this one must not reach that one.
 */
export function useOneAtATime(): OneAtATime {
  const [isResting, setIsResting] = useState(false);
  const unlessBusy = useUnlessBusy();

  return {
    isResting,
    run: (act) =>
      unlessBusy(async () => {
        setIsResting(true);
        await act().then(() => delay(REST_MS), toastError);
        setIsResting(false);
      }),
  };
}
