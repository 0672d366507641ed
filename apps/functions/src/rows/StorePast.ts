import { names } from "@hailstep/domain";
import type { Past, Trace } from "@hailstep/domain";
import type { Firestore, Timestamp } from "firebase-admin/firestore";
import { matchingAny, tableRef } from "../core";

/** A workspace's tombstones by id, loaded like the rows of a `StoreView`. */
export class StorePast {
  readonly wanted = new Set<string>();
  private readonly found = new Map<string, ReturnType<Past>>();

  constructor(
    private readonly db: Firestore,
    private readonly workspaceId: string,
  ) {}

  readonly read: Past = (id) => {
    if (!this.found.has(id)) this.wanted.add(id);
    return this.found.get(id) ?? [];
  };

  async loadWanted(): Promise<void> {
    const ids = [...this.wanted];
    this.wanted.clear();
    const all = tableRef(this.db, this.workspaceId, "tombstones");
    const stored = await Promise.all([
      matchingAny(ids, (some) => all.where("rowId", "in", some)),
      matchingAny(ids, (some) =>
        all.where("released.pinIds", "array-contains-any", some),
      ),
    ]);
    const traces = stored.flat().map((tombstone) => ({
      ...(tombstone.data() as Trace),
      at: (tombstone.get("syncedAt") as Timestamp).toMillis(),
    }));
    for (const id of ids) {
      this.found.set(
        id,
        traces.filter((trace) => names(trace, id)),
      );
    }
  }
}
