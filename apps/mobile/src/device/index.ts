import type { FirebaseClient } from "../lib/firebase/Client";
import type { Services } from "../lib/Services";
import { addressServices } from "./Addresses";
import { inboxServices } from "./Inbox";
import { mapServices } from "./Map";
import { photoServices } from "./Photos";
import { reminderServices } from "./Reminders";
import { sharingServices } from "./Sharing";
import { syncServices } from "./Sync";
import "./TextDecoder";

/** The real services of a phone. */
export function createDeviceServices(firebase: FirebaseClient): Services {
  return {
    firebase,
    now: () => new Date(),
    ...addressServices,
    ...inboxServices,
    ...mapServices,
    ...photoServices,
    ...reminderServices,
    ...sharingServices,
    ...syncServices,
  };
}
