import { t } from "@hailstep/mobile/src/i18n";
import type { InboxServices } from "@hailstep/mobile/src/lib/inbox/Services";
import { toast } from "@hailstep/mobile/src/stores";

const listeners = new Set<(id: string) => void>();

/** Notifications as toasts, for as long as the page is open. */
export const inboxServices: InboxServices = {
  notifier: {
    async register() {
      console.log("Registered for notifications");
      return true;
    },
    async raise({ id, title, body }) {
      toast(`${title} · ${body}`, {
        label: t("inbox.open"),
        onPress: () => listeners.forEach((listener) => listener(id)),
      });
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  },
};
