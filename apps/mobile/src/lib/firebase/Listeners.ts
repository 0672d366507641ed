import { membershipSchema, sharedTables } from "@hailstep/domain";
import type { Membership, Workspace } from "@hailstep/domain";
import { TOMBSTONES_BY_TABLE, TOMBSTONES_BY_TOKEN } from "@hailstep/sync";
import type {
  Delivery,
  Doc,
  Listener,
  Owner,
  PageQuery,
  Remote,
} from "@hailstep/sync";
import { delay } from "es-toolkit";
import {
  Timestamp,
  collection,
  doc,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore";
import type {
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  QuerySnapshot,
} from "firebase/firestore";
import type { Standing } from "../sync/Model";

/** Without it, a listener is not told when it loses the connection. */
export const WITH_METADATA = { includeMetadataChanges: true };

/** Passes on only what the server has confirmed, up to the first break. */
function confirmed<Snapshot extends DocumentSnapshot | QuerySnapshot>(
  { onBreak }: Pick<Listener<unknown>, "onBreak">,
  take: (snapshot: Snapshot, isFirst: boolean) => void,
): { next(snapshot: Snapshot): void; error(): void } {
  let isFirst = true;
  return {
    error: () => onBreak("refused"),
    next(snapshot) {
      if (!snapshot.metadata.fromCache) {
        take(snapshot, isFirst);
        isFirst = false;
      } else if (!isFirst) {
        onBreak("offline");
      }
    },
  };
}

function queryOf(db: Firestore, workspaceId: string, page: PageQuery): Query {
  const { source, tokens, since, after } = page;
  const isByTable = source === TOMBSTONES_BY_TABLE;
  const isTombstones = isByTable || source === TOMBSTONES_BY_TOKEN;
  const home = source in sharedTables ? "" : `workspaces/${workspaceId}/`;
  return query(
    collection(db, home + (isTombstones ? "tombstones" : source)),
    isByTable
      ? where("table", "in", tokens)
      : where("scopes", "array-contains-any", tokens),
    where("syncedAt", ">=", Timestamp.fromMillis(since)),
    orderBy("syncedAt"),
    ...(after ? [startAfter(after)] : []),
    limit(page.limit),
  );
}

function docOf(stored: QueryDocumentSnapshot): Doc {
  const fields = stored.data();
  fields.syncedAt = (fields.syncedAt as Timestamp).toMillis();
  return fields as Doc;
}

function listenTo(
  page: Query,
  size: number,
  listener: Listener<Delivery>,
): () => void {
  const observer = confirmed<QuerySnapshot>(listener, (snapshot, isFirst) => {
    const changed = isFirst
      ? snapshot.docs
      : snapshot
          .docChanges()
          .flatMap((c) => (c.type === "removed" ? [] : c.doc));
    const last = snapshot.size >= size ? snapshot.docs.at(-1) : undefined;
    listener.onNews({
      docs: changed.map(docOf),
      end: last && { syncedAt: docOf(last).syncedAt, position: last },
    });
  });
  return onSnapshot(page, WITH_METADATA, observer);
}

function watchStanding(
  db: Firestore,
  { userId, workspaceId }: Owner,
  listener: Listener<Standing | null>,
): () => void {
  const home = doc(db, "workspaces", workspaceId);
  let membership: Membership | undefined;
  let workspace: Workspace | undefined;
  let stopWorkspace: (() => void) | undefined;
  const report = (): void =>
    membership &&
    workspace &&
    listener.onNews(workspace.deletedAt ? null : { membership, workspace });

  const onWorkspace = confirmed<DocumentSnapshot>(listener, (stored) => {
    workspace = stored.data() as Workspace | undefined;
    report();
  });
  // Only an active member may read the workspace, so the Membership comes first.
  const onMembership = confirmed<DocumentSnapshot>(listener, (stored) => {
    if (!stored.get("active")) {
      stopWorkspace?.();
      stopWorkspace = workspace = undefined;
      return listener.onNews(null);
    }
    membership = membershipSchema.safeParse(stored.data()).data;
    if (!membership) return listener.onBreak("refused");
    stopWorkspace ??= onSnapshot(home, WITH_METADATA, onWorkspace);
    report();
  });
  const own = doc(home, "memberships", userId);
  const stopMembership = onSnapshot(own, WITH_METADATA, onMembership);
  return () => {
    stopMembership();
    stopWorkspace?.();
  };
}

/** The reading half of the server, under the rules. */
export function firestoreListeners(
  db: Firestore,
  owner: Owner,
): Omit<Remote<Standing>, "push"> {
  return {
    listen: (page, listener) =>
      listenTo(queryOf(db, owner.workspaceId, page), page.limit, listener),
    watchStanding: (listener) => watchStanding(db, owner, listener),
    // A read travels on the listeners' stream, and is answered only once all of
    // them have reached its time. A new id keeps it from being served from memory.
    async flush() {
      const unheardOf = doc(collection(db, "users", owner.userId, "inbox"));
      try {
        await getDocFromServer(unheardOf);
      } catch {
        return false;
      }
      // Each listener of that same snapshot is called on a timer of its own.
      await delay(0);
      return true;
    },
  };
}
