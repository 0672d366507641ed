import type { ReminderServices } from "../lib/followUps/Services";

export const reminderServices: ReminderServices = {};
