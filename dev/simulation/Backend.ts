import {
  checkArrival,
  insert,
  isAdmin,
  outlineFields,
  placementAt,
  runBatch,
  runChange,
  scopesAfter,
  sharedTables,
  update,
  userToken,
} from "@hailstep/domain";
import type {
  CheckedChange,
  Membership,
  Pin,
  Reason,
  Role,
  Workspace,
} from "@hailstep/domain";
import type { Area } from "@hailstep/geo";
import { assumedStanding } from "@hailstep/mobile/src/lib/sync/Model";
import type { Standing } from "@hailstep/mobile/src/lib/sync/Model";
import { TOMBSTONES_BY_TABLE } from "@hailstep/sync";
import type { Clock, PushReply, SentChange } from "@hailstep/sync";
import type { Database } from "./Database";

export const WORKSPACE = { id: "sample", name: "Sample Roofing" };
const FOR_EVERY_MEMBER = [
  ...Object.keys(sharedTables),
  TOMBSTONES_BY_TABLE,
  "teammates",
  "addressCells",
  "watchAreas",
];

const FIRST = assumedStanding("owner", {
  ...WORKSPACE,
  role: "owner",
  deletedAt: null,
});

/** A simple model of the server: the real change rules on a model database. */
export class Backend {
  workspace: Workspace = FIRST.workspace;
  readonly members = new Map<string, Membership>();
  /** Every change that took effect, in order, once for each time it did. */
  readonly applied: SentChange[] = [];
  /** Every refusal by a change's own rules, in order. */
  readonly refusals: { change: CheckedChange; reason: Reason }[] = [];
  checksReceipts = true;
  /** Lets a test have the server refuse a change. */
  objectTo: (change: SentChange) => Reason | null = () => null;
  private readonly receipts = new Map<string, string[]>();

  constructor(
    readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** A member's standing before they have any territory. */
  firstStanding(
    userId: string,
    role = this.members.get(userId)?.role ?? "rep",
  ): Standing {
    const own = { id: userId, userId, role, scopes: [userToken(userId)] };
    return { ...FIRST, membership: { ...FIRST.membership, ...own } };
  }

  addMember(userId: string, role: Role): void {
    this.members.set(userId, this.firstStanding(userId, role).membership);
    const teammate = { id: userId, displayName: userId, role, active: true };
    this.db.write([insert("teammates", teammate)]);
  }

  amendMember(userId: string, fields: Partial<Membership>): void {
    const member = this.members.get(userId);
    if (member) this.members.set(userId, { ...member, ...fields });
    this.db.commit([]);
  }

  assign(userId: string, territoryId: string, isAssigned = true): void {
    const member = this.members.get(userId);
    const given = [{ id: territoryId, repIds: isAssigned ? [userId] : [] }];
    const now = new Date(this.clock.now());
    if (member) this.amendMember(userId, scopesAfter(member, given, now));
  }

  drawTerritory(id: string, area: Area): void {
    const { db } = this;
    const look = { name: id, colour: "#4338CA", repIds: [] };
    const territory = { id, workspaceId: WORKSPACE.id, ...look };
    db.write([update("territories", { ...territory, ...outlineFields(area) })]);
    db.write(
      db
        .rows<Pin>("pins")
        .map((pin) => update("pins", { ...pin, ...placementAt(db.view, pin) })),
    );
  }

  raiseEpoch(): void {
    this.workspace = { ...this.workspace, epoch: this.workspace.epoch + 1 };
    this.db.commit([]);
  }

  /** The rules: a query passes only if all that it could match may be read. */
  admits(userId: string, source: string, tokens: readonly string[]): boolean {
    const member = this.members.get(userId);
    if (!member?.active) return source in sharedTables;
    return (
      isAdmin(member) ||
      FOR_EVERY_MEMBER.includes(source) ||
      tokens.every((token) => member.scopes.includes(token))
    );
  }

  /** Tries the first `most` changes, and holds the rest. */
  push(
    userId: string,
    changes: readonly SentChange[],
    most = changes.length,
  ): PushReply | { failure: string } {
    const actor = this.members.get(userId);
    if (!actor?.active) return { failure: "not_member" };
    if (this.workspace.pausedBy) return { failure: "paused" };
    const now = this.clock.now();
    const ran = runBatch({
      arrivals: changes.slice(0, most).map(checkArrival),
      view: this.db.view,
      past: this.db.past,
      receipts: this.checksReceipts ? this.receipts : new Map(),
      stuck: [],
      run: (change, view, past) => {
        const refusal = this.objectTo(change);
        if (refusal) return { refusal };
        const verdict = runChange(change, { actor, view, past, now });
        if ("refusal" in verdict)
          this.refusals.push({ change, reason: verdict.refusal });
        return verdict;
      },
    });
    const { edits, fleeting } = ran;
    if (edits.length + fleeting.length > 0) this.db.commit(edits, fleeting);
    ran.receipts.forEach((notices, id) => this.receipts.set(id, notices));
    this.applied.push(...changes.filter(({ id }) => ran.receipts.has(id)));
    const held = changes.slice(most).map(({ id }) => ({ id, status: "held" }));
    const results = [...ran.results, ...held] as PushReply["results"];
    return { results, serverTime: now };
  }
}
