import { openStored, useSession } from "../../stores";
import { useInboxStore } from "../../stores/Inbox";
import { fetchInbox } from "../firebase/Inbox";
import type { Received } from "../firebase/Inbox";
import type { Services } from "../Services";
import { wordMessage } from "./Wording";

/**
 * Keeps the messages, and raises each one that has been sent since the last
 * look. What was there before this phone's first look is not raised.
 */
export async function receive(
  { notifier }: Pick<Services, "notifier">,
  userId: string,
  messages: Received[],
): Promise<void> {
  const held = useInboxStore.getState();
  useInboxStore.setState({ userId, messages });
  if (held.userId !== userId) return;
  const raised = held.messages.filter((m) => m.isSent).map(({ id }) => id);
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
  await openStored(useInboxStore, services.store);
  await receive(services, userId, await fetchInbox(services.firebase, userId));
}
