import type { Message } from "@hailstep/domain";
import { markRead } from "../../lib/inbox/ReadMarks";
import { useSession } from "../../stores";
import { NO_INBOX, useInboxStore } from "../../stores/Inbox";
import { useServices } from "../useServices";

type Inbox = {
  /** Newest first. */
  messages: Message[];
  unread: Message[];
  /** Whether this phone has ever heard what the inbox holds. */
  isKnown: boolean;
  markRead(messages: readonly Message[]): void;
};

export function useInbox(): Inbox {
  const { firebase } = useServices();
  const userId = useSession(({ user }) => user?.id ?? "");
  const { messages, userId: ownerId } = useInboxStore((held) =>
    held.userId === userId ? held : NO_INBOX,
  );
  return {
    messages,
    unread: messages.filter(({ read }) => !read),
    isKnown: ownerId !== null,
    markRead(chosen) {
      const ids = chosen.filter(({ read }) => !read).map(({ id }) => id);
      markRead(firebase, ids);
    },
  };
}
