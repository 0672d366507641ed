import type { Errand } from "@hailstep/domain";
import { compact } from "es-toolkit";
import { t } from "../../i18n";
import { formatTime, shortDoor } from "../Format";
import type { Reminder } from "./Services";

const MINUTES_AHEAD = { followUp: 15, appointment: 30 };
/** iOS holds 64 for the whole app. Later ones are set as these pass. */
const MOST_SET = 50;

/**
 * A reminder shortly before each of the next errands, given soonest first. Each
 * stays until its errand is due, so one that the phone is late with still rings.
 */
export function remindersFor(
  errands: readonly Errand[],
  now: Date,
): Reminder[] {
  return errands
    .filter(({ at }) => new Date(at) > now)
    .slice(0, MOST_SET)
    .map((errand) => ({
      id: `${errand.kind}:${errand.id}:${errand.at}`,
      at: Date.parse(errand.at) - MINUTES_AHEAD[errand.kind] * 60_000,
      title: t(`followUps.reminder.${errand.kind}`, {
        time: formatTime(errand.at),
      }),
      body: compact([shortDoor(errand.door), errand.contact?.name]).join(" · "),
    }));
}
