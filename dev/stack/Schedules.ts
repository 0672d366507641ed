import { subjects } from "@hailstep/functions/src/Subjects";
import type { PreviewSettings } from "../PreviewSettings";
import { functionAddress } from "./Functions";
import type { Running } from "./Listen";

/** Schedules that are not written in minutes fire this often. */
const DEFAULT_MINUTES = 60;

/** Fires each schedule now and then on a timer, which the emulator does not. */
export function fireSchedules(preview: PreviewSettings): Running {
  const timers = subjects
    .flatMap((subject) => subject.schedules ?? [])
    .map(({ name, schedule }) => {
      const fire = async (): Promise<void> => {
        const reply = await fetch(functionAddress(preview, `${name}-0`), {
          method: "POST",
        }).catch(() => null);
        if (!reply?.ok) console.error(`The schedule ${name} failed.`);
      };
      const minutes = /^every (\d+) minutes$/.exec(schedule)?.[1];
      void fire();
      return setInterval(fire, Number(minutes ?? DEFAULT_MINUTES) * 60_000);
    });
  return { stop: async () => timers.forEach(clearInterval) };
}
