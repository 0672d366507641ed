import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from "@hailstep/domain";
import type { Invite } from "@hailstep/domain";
import type {
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from "firebase-admin/firestore";
import { randomInt } from "node:crypto";
import { v5 as uuidFromName } from "uuid";
import { tableRef } from "../core";
import type { Server } from "../core";
import type { RowTarget } from "../rows";

export type StoredInvite = Invite & {
  /**
   * Of the code while it is pending. Once it is accepted, of the code and that
   * attempt's id together, which only the accepting device has.
   */
  codeHash: string;
  invitedBy: string;
  acceptedAt: string | null;
};

export function newInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join("");
}

export function hashOfCode({ keyedHash }: Server, ...parts: string[]): string {
  return keyedHash("invite", ...parts);
}

/** An address has one invite to a workspace, so no spare code outlives it. */
export function inviteIdOf(
  { keyedHash }: Server,
  workspaceId: string,
  email: string,
): string {
  return uuidFromName(
    keyedHash("invitee", workspaceId, email),
    uuidFromName.URL,
  );
}

export function inviteRef(target: RowTarget, id: string): DocumentReference {
  return tableRef(target.db, target.workspace.id, "invites").doc(id);
}

/** Expired ones too: time passes without a write. See `statusAt`. */
export function openInvites({ db, workspace }: RowTarget): Query {
  return tableRef(db, workspace.id, "invites").where("status", "==", "pending");
}

export function statusAt(invite: Invite, now: Date): Invite["status"] {
  const hasExpired = invite.expiresAt <= now.toISOString();
  return invite.status === "pending" && hasExpired ? "expired" : invite.status;
}

/** Left open, one of these would be a way back in for an admin who is let go. */
export async function openInvitesFrom(
  transaction: Transaction,
  target: RowTarget,
  userId: string,
): Promise<QueryDocumentSnapshot[]> {
  const sent = openInvites(target).where("invitedBy", "==", userId);
  return (await transaction.get(sent)).docs;
}

export function stageRevoked(
  transaction: Transaction,
  invites: readonly { ref: DocumentReference }[],
): void {
  invites.forEach(({ ref }) => transaction.update(ref, { status: "revoked" }));
}
