import type { InboxServices } from "@hailstep/mobile/src/lib/inbox/Services";

export const inboxServices: InboxServices = {};
