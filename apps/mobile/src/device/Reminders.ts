import { Turns } from "@hailstep/sync";
import * as Notifications from "expo-notifications";

import { t } from "../i18n";
import type { Reminder, ReminderServices } from "../lib/followUps/Services";
import { askToNotify, onTap } from "./Notifications";

const CHANNEL = "reminders";
const PREFIX = "reminder:";

async function replace(
  reminders: readonly Reminder[],
  now: Date,
): Promise<boolean> {
  const isAllowed =
    reminders.length === 0 ||
    (await askToNotify(CHANNEL, t("followUps.reminder.channel")));
  const wanted = new Set(reminders.map(({ id }) => PREFIX + id));
  const set = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of set) {
    if (identifier.startsWith(PREFIX) && !wanted.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  const ahead = reminders.filter(({ at }) => isAllowed && at > now.getTime());
  // One that has the identifier of an earlier one takes its place.
  for (const { id, at, title, body } of ahead) {
    await Notifications.scheduleNotificationAsync({
      identifier: PREFIX + id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
  return isAllowed;
}

const turns = new Turns();

export const reminderServices: ReminderServices = {
  reminders: {
    replace: (reminders, now) => turns.take(() => replace(reminders, now)),
    onOpen: (listener) => onTap(PREFIX, listener),
  },
};
