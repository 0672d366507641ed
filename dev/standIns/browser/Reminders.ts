import type { ReminderServices } from "@hailstep/mobile/src/lib/followUps/Services";

export const reminderServices: ReminderServices = {};
