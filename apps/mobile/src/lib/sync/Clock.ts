import type { Clock } from "@hailstep/sync";

export function clockOf(now: () => Date): Clock {
  return {
    now: () => now().getTime(),
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  };
}
