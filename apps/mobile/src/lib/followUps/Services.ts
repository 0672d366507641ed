export type ReminderServices = Record<never, never>;
