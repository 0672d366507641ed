import { Mutex, once } from "es-toolkit";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { t } from "../i18n";
import type { Reminder, ReminderServices } from "../lib/followUps/Services";

const CHANNEL = "reminders";
const PREFIX = "reminder:";

// Android reports "denied" before it has ever asked, so its status is no guide.
const askOnce = once(() => Notifications.requestPermissionsAsync());

/** Android 13 shows its prompt only once the app has a channel. */
async function askToRemind(): Promise<boolean> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t("followUps.reminder.channel"),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await askOnce();
  return (await Notifications.getPermissionsAsync()).granted;
}

async function replace(reminders: readonly Reminder[]): Promise<boolean> {
  const isAllowed = reminders.length === 0 || (await askToRemind());
  const wanted = new Set(reminders.map(({ id }) => PREFIX + id));
  const set = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of set) {
    if (identifier.startsWith(PREFIX) && !wanted.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  // One that has the identifier of an earlier one takes its place.
  for (const { id, at, title, body } of isAllowed ? reminders : []) {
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

const turn = new Mutex();

export const reminderServices: ReminderServices = {
  reminders: {
    async replace(reminders) {
      await turn.acquire();
      return replace(reminders).finally(() => turn.release());
    },
    onOpen(listener) {
      const open = (tap: Notifications.NotificationResponse | null): void => {
        if (!tap?.notification.request.identifier.startsWith(PREFIX)) return;
        Notifications.clearLastNotificationResponse();
        listener();
      };
      open(Notifications.getLastNotificationResponse());
      const taps = Notifications.addNotificationResponseReceivedListener(open);
      return () => taps.remove();
    },
  },
};
