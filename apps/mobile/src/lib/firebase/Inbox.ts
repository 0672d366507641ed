import { messageSchema } from "@hailstep/domain";
import type { Message } from "@hailstep/domain";
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
} from "firebase/firestore";
import type { Query, QuerySnapshot } from "firebase/firestore";
import { inTime } from "./Calls";
import type { FirebaseClient } from "./Client";
import { WITH_METADATA } from "./Listeners";
import { keepWatching } from "./Watching";
import type { Watch, Watcher } from "./Watching";

export const MOST_MESSAGES = 50;

/** `isSent` once the server's `Notifier` has left it for phones to raise. */
export type Received = Message & { isSent: boolean };

/** A user's messages that were made after `since`. */
export type InboxRange = { userId: string; since: string };

function newest({ db }: FirebaseClient, { userId, since }: InboxRange): Query {
  return query(
    collection(db, "users", userId, "inbox"),
    where("createdAt", ">", since),
    orderBy("createdAt", "desc"),
    limit(MOST_MESSAGES),
  );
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
  range: InboxRange,
): Promise<Received[]> {
  return messagesIn(await inTime(getDocsFromServer(newest(firebase, range))));
}

export function watchInbox(
  firebase: FirebaseClient,
  range: InboxRange,
  { onNews, onFailure }: Watcher<Received[]>,
): Watch {
  return keepWatching<QuerySnapshot>(
    (observer) => onSnapshot(newest(firebase, range), WITH_METADATA, observer),
    { onFailure, onNews: (snapshot) => onNews(messagesIn(snapshot)) },
  );
}

/** With no signal it waits in memory, for as long as the app lives. */
export function writeReadMark(
  { db }: FirebaseClient,
  userId: string,
  id: string,
): Promise<void> {
  return updateDoc(doc(db, "users", userId, "inbox", id), { read: true });
}
