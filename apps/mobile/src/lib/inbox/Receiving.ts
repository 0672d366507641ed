import { subMinutes } from "date-fns/subMinutes";
import { intersection, unionBy } from "es-toolkit";
import { openStored, useSession, useSettings } from "../../stores";
import { NO_INBOX, useInboxStore } from "../../stores/Inbox";
import { MOST_MESSAGES, fetchInbox } from "../firebase/Inbox";
import type { InboxRange, Received } from "../firebase/Inbox";
import type { Services } from "../Services";
import { sendReadMarks } from "./ReadMarks";
import { wordMessage } from "./Wording";

const idOf = ({ id }: Received): string => id;

/** Messages are not stored in the order of their times, so it looks back a little. */
export function unheardRange(userId: string): InboxRange {
  const held = useInboxStore.getState();
  const newest = held.userId === userId && held.messages[0]?.createdAt;
  return { userId, since: newest ? subMinutes(newest, 2).toISOString() : "" };
}

/**
 * Keeps the messages, and raises each one that has been sent since the last
 * look. What was there before this phone's first look is not raised.
 */
export async function receive(
  { notifier }: Pick<Services, "notifier">,
  userId: string,
  heard: Received[],
): Promise<void> {
  const held = useInboxStore.getState();
  if (held.userId !== userId)
    return void useInboxStore.setState({
      ...NO_INBOX,
      userId,
      messages: heard,
    });
  const readHere = held.messages.filter(({ read }) => read).map(idOf);
  const messages = heard.map((one) => ({
    ...one,
    read: one.read || readHere.includes(one.id),
  }));
  const kept = unionBy(messages, held.messages, idOf).slice(0, MOST_MESSAGES);
  useInboxStore.setState({
    messages: kept,
    unsentMarks: intersection(held.unsentMarks, kept.map(idOf)),
  });
  const raised = held.messages.filter(({ isSent }) => isSent).map(idOf);
  await Promise.allSettled(
    messages
      .filter(({ id, isSent, read }) => isSent && !read && !raised.includes(id))
      .map(({ id, content }) =>
        notifier.raise({ id, ...wordMessage(content) }),
      ),
  );
}

/** One look at the inbox, for when the system wakes a closed app. */
export async function checkInbox(
  services: Pick<Services, "notifier" | "firebase" | "store">,
): Promise<void> {
  const userId = useSession.getState().user?.id;
  if (!userId) return;
  await openStored(useSettings, services.store);
  await openStored(useInboxStore, services.store);
  sendReadMarks(services.firebase);
  const messages = await fetchInbox(services.firebase, unheardRange(userId));
  await receive(services, userId, messages);
}
