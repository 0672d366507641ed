import { once } from "es-toolkit";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports "denied" before it has ever asked, so its status is no guide.
const askOnce = once(() => Notifications.requestPermissionsAsync());

/** Android 13 shows its prompt only once the app has a channel. */
export async function askToNotify(
  channel: string,
  name: string,
): Promise<boolean> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(channel, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await askOnce();
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Tells of taps on notifications whose identifier has this prefix, by the rest. */
export function onTap(
  prefix: string,
  listener: (id: string) => void,
): () => void {
  const open = (tap: Notifications.NotificationResponse | null): void => {
    const identifier = tap?.notification.request.identifier;
    if (!identifier?.startsWith(prefix)) return;
    Notifications.clearLastNotificationResponse();
    listener(identifier.slice(prefix.length));
  };
  open(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(open);
  return () => taps.remove();
}
