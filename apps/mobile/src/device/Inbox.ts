import type { InboxServices } from "../lib/inbox/Services";

export const inboxServices: InboxServices = {};
