import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { Setback } from "../lib/Failure";
import type { Received } from "../lib/firebase/Inbox";
import { keptAs } from "./Stored";

type Inbox = {
  userId: string | null;
  messages: Received[];
  /** The ids of messages that were read here, which the server is yet to hear. */
  unsentMarks: string[];
};

export const NO_INBOX: Inbox = { userId: null, messages: [], unsentMarks: [] };

/** The newest messages as last heard, so that the inbox opens with no signal. */
export const useInboxStore = create<Inbox>()(
  persist(() => NO_INBOX, keptAs<Inbox>("inbox")),
);

/** Why the inbox is not being kept current, while that is so. */
export const useInboxSetback = create<{ setback?: Setback }>(() => ({}));
