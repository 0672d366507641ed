import { messageSchema } from "@hailstep/domain";
import type { Message } from "@hailstep/domain";
import { noop } from "es-toolkit";
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
} from "firebase/firestore";
import type { Query, QuerySnapshot } from "firebase/firestore";
import type { FirebaseClient } from "./Client";

const MOST_MESSAGES = 50;

/** `isSent` once the server's `Notifier` has left it for phones to raise. */
export type Received = Message & { isSent: boolean };

function newest({ db }: FirebaseClient, userId: string): Query {
  const inbox = collection(db, "users", userId, "inbox");
  return query(inbox, orderBy("createdAt", "desc"), limit(MOST_MESSAGES));
}

/** A kind of message that this version does not know is left out. */
function messagesIn({ docs }: QuerySnapshot): Received[] {
  return docs.flatMap((stored) => {
    const message = messageSchema.safeParse(stored.data()).data;
    return message ? { ...message, isSent: Boolean(stored.get("sentAt")) } : [];
  });
}

export async function fetchInbox(
  firebase: FirebaseClient,
  userId: string,
): Promise<Received[]> {
  return messagesIn(await getDocsFromServer(newest(firebase, userId)));
}

export function watchInbox(
  firebase: FirebaseClient,
  userId: string,
  onMessages: (messages: Received[]) => void,
): () => void {
  return onSnapshot(
    newest(firebase, userId),
    { includeMetadataChanges: true },
    (snapshot) =>
      snapshot.metadata.fromCache || onMessages(messagesIn(snapshot)),
    noop,
  );
}

/** With no signal the mark waits in memory. Losing it only leaves a dot. */
export function writeReadMark(
  { db }: FirebaseClient,
  userId: string,
  id: string,
): void {
  updateDoc(doc(db, "users", userId, "inbox", id), { read: true }).catch(noop);
}
