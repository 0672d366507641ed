import { t } from "@hailstep/mobile/src/i18n";
import type { ReminderServices } from "@hailstep/mobile/src/lib/followUps/Services";
import { toast } from "@hailstep/mobile/src/stores";

/** A browser fires a timer that is longer than this at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Reminders as toasts, for as long as the page is open. */
function createReminderServices(): ReminderServices {
  const listeners = new Set<() => void>();
  let timers: number[] = [];
  const ring = (text: string): void =>
    toast(text, {
      label: t("common.tabs.FollowUps"),
      onPress: () => listeners.forEach((listener) => listener()),
    });

  return {
    reminders: {
      async replace(reminders, now) {
        timers.forEach((timer) => clearTimeout(timer));
        timers = reminders.flatMap(({ at, title, body }) => {
          const wait = at - now.getTime();
          if (wait <= 0 || wait > LONGEST_TIMER_MS) return [];
          return window.setTimeout(ring, wait, `${title} · ${body}`);
        });
        return true;
      },
      onOpen(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
  };
}

export const reminderServices = createReminderServices();
