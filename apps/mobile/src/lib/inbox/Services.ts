export type InboxServices = Record<never, never>;
