import { create } from "zustand";

/** Whether the phone refused the last reminders that were set. */
export const useReminderState = create(() => ({ areBlocked: false }));
