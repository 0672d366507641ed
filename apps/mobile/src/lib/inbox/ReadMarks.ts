import { noop, without } from "es-toolkit";
import { useInboxStore } from "../../stores/Inbox";
import type { FirebaseClient } from "../firebase/Client";
import { writeReadMark } from "../firebase/Inbox";

/** A mark stays stored until the server has it, since a write dies with the app. */
export function sendReadMarks(
  firebase: FirebaseClient,
  ids = useInboxStore.getState().unsentMarks,
): void {
  const { userId } = useInboxStore.getState();
  if (!userId) return;
  const settle = (id: string): void =>
    void useInboxStore.setState(({ unsentMarks }) => ({
      unsentMarks: without(unsentMarks, id),
    }));
  for (const id of ids) {
    writeReadMark(firebase, userId, id).then(() => settle(id), noop);
  }
}

export function markRead(firebase: FirebaseClient, ids: string[]): void {
  useInboxStore.setState(({ messages, unsentMarks }) => ({
    messages: messages.map((message) =>
      ids.includes(message.id) ? { ...message, read: true } : message,
    ),
    unsentMarks: [...unsentMarks, ...ids],
  }));
  sendReadMarks(firebase, ids);
}
