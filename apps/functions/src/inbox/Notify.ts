import { FORMAT, announcementsOf } from "@hailstep/domain";
import type { Edit, Message } from "@hailstep/domain";
import { GrpcStatus } from "firebase-admin/firestore";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { codeOf, logFault, userRef } from "../core";
import type { MemberContext, Server } from "../core";

export function messageRef(
  db: Firestore,
  userId: string,
  id: string,
): DocumentReference {
  return userRef(db, userId).collection("inbox").doc(id);
}

/** Files a message and pushes it. False where the user has had it already. */
export async function notify(
  { db, now, notifier }: Server,
  userId: string,
  news: Pick<Message, "id" | "workspaceId" | "content">,
): Promise<boolean> {
  const message = { ...news, createdAt: now().toISOString(), read: false };
  try {
    await messageRef(db, userId, news.id).create({
      ...message,
      format: FORMAT,
    });
  } catch (error) {
    if (codeOf(error) === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
  await notifier.send(userId, message);
  return true;
}

/** Tells others of work that committed edits handed them. It never fails. */
export async function announce(
  context: MemberContext,
  edits: readonly Edit[],
): Promise<void> {
  const sending = edits.flatMap((edit) =>
    announcementsOf(edit)
      .filter(({ userId }) => userId !== context.userId)
      .map(({ userId, content }) =>
        notify(context, userId, {
          id: `${edit.id}_${context.now().getTime()}`,
          workspaceId: context.workspace.id,
          content,
        }),
      ),
  );
  await Promise.all(sending).catch((error: unknown) =>
    logFault("A message was not delivered", error),
  );
}
