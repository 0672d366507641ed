export type Reminder = { id: string; at: number; title: string; body: string };

export type ReminderServices = {
  reminders: {
    /**
     * Cancels all others, and sets those that lie ahead of `now`. False where the
     * user blocks them.
     */
    replace(reminders: readonly Reminder[], now: Date): Promise<boolean>;
    /** Tells of each tap on one, also of a tap that started the app. */
    onOpen(listener: () => void): () => void;
  };
};
