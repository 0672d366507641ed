import { FORMAT } from "@hailstep/domain";
import { FieldValue } from "firebase-admin/firestore";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { tableRef, userRef } from "../core";
import type { RowTarget } from "../rows";
import { activeTeam } from "./ActiveTeam";

/** The active members' addresses by user id, so that one read lists a team. */
type Roster = {
  emails: Record<string, string>;
  /** Not so where the workspace is older than its roster. */
  isWhole?: boolean;
};

function rosterRef({ db, workspace }: RowTarget): DocumentReference {
  return tableRef(db, workspace.id, "roster").doc("emails");
}

/** Without an address, it takes the member off. */
export function stageOnRoster(
  transaction: Transaction,
  target: RowTarget,
  entry: { id: string; email: string | undefined; isFounder: boolean },
): void {
  const emails = { [entry.id]: entry.email ?? FieldValue.delete() };
  transaction.set(
    rosterRef(target),
    { format: FORMAT, emails, ...(entry.isFounder && { isWhole: true }) },
    { merge: true },
  );
}

function buildRoster(target: RowTarget): Promise<Roster> {
  const { db, workspace } = target;
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(activeTeam(db, workspace.id));
    const users = await transaction.getAll(
      ...docs.map(({ id }) => userRef(db, id)),
    );
    const emails = users.map((user) => [user.id, user.get("email") ?? ""]);
    const roster = { emails: Object.fromEntries(emails), isWhole: true };
    transaction.set(rosterRef(target), { ...roster, format: FORMAT });
    return roster;
  });
}

export async function readRoster(target: RowTarget): Promise<Roster> {
  const held = (await rosterRef(target).get()).data() as Roster | undefined;
  return held?.isWhole ? held : buildRoster(target);
}
