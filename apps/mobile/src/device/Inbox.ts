import { scheduleNotificationAsync } from "expo-notifications";
import { t } from "../i18n";
import type { InboxServices } from "../lib/inbox/Services";
import { askToNotify, onTap } from "./Notifications";

const CHANNEL = "inbox";
const PREFIX = "message:";

export const inboxServices: InboxServices = {
  notifier: {
    register: () => askToNotify(CHANNEL, t("inbox.channel")),
    async raise({ id, title, body }) {
      await scheduleNotificationAsync({
        identifier: PREFIX + id,
        content: { title, body, sound: true },
        trigger: { channelId: CHANNEL },
      });
    },
    onOpen: (listener) => onTap(PREFIX, listener),
  },
};
