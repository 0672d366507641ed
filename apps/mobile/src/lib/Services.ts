import type { AddressServices } from "./addresses/Services";
import type { FirebaseClient } from "./firebase/Client";
import type { ReminderServices } from "./followUps/Services";
import type { InboxServices } from "./inbox/Services";
import type { MapServices } from "./map/Services";
import type { PhotoServices } from "./photos/Services";
import type { SharingServices } from "./sharing/Services";
import type { SyncServices } from "./sync/Services";

/** All that an entry point hands to the app. */
export type Services = {
  firebase: FirebaseClient;
  now(): Date;
} & AddressServices &
  InboxServices &
  MapServices &
  PhotoServices &
  ReminderServices &
  SharingServices &
  SyncServices;
