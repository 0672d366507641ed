import type { FirebaseClient } from "@hailstep/mobile/src/lib/firebase/Client";
import type { Services } from "@hailstep/mobile/src/lib/Services";
import { addressServices } from "./Addresses";
import { inboxServices } from "./Inbox";
import { mapServices } from "./Map";
import { photoServices } from "./Photos";
import { reminderServices } from "./Reminders";
import { sharingServices } from "./Sharing";
import { syncServices } from "./Sync";

/** What stands in for a phone's services in the browser preview. */
export function createBrowserServices(
  firebase: FirebaseClient,
  now: () => Date,
): Services {
  return {
    firebase,
    now,
    ...addressServices,
    ...inboxServices,
    ...mapServices,
    ...photoServices,
    ...reminderServices,
    ...sharingServices,
    ...syncServices,
  };
}
