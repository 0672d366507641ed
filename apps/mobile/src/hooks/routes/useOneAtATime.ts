import { delay } from "es-toolkit";
import { useRef, useState } from "react";
import { toastError } from "../../stores";

/** Longer than a triple tap, and shorter than the walk to any next door. */
const REST_MS = 500;

export type OneAtATime = {
  isResting: boolean;
  run(act: () => Promise<void>): Promise<void>;
};

/**
 * For buttons that move on to the next door: a second tap that was meant for
 * this door must not log that one.
 */
export function useOneAtATime(): OneAtATime {
  const [isResting, setIsResting] = useState(false);
  const isBusy = useRef(false);

  async function run(act: () => Promise<void>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setIsResting(true);
    await act().then(() => delay(REST_MS), toastError);
    isBusy.current = false;
    setIsResting(false);
  }

  return { isResting, run };
}
