import { FieldValue } from "firebase-admin/firestore";
import type { Firestore } from "firebase-admin/firestore";
import type { Notifier } from "./Notifier";
import { messageRef } from "./Notify";

/** Leaves a message for the user's phones, which raise those that are sent. */
export function createPhoneNotifier(db: Firestore): Notifier {
  return {
    async send(userId, { id }) {
      const sentAt = FieldValue.serverTimestamp();
      await messageRef(db, userId, id).update({ sentAt });
    },
  };
}
