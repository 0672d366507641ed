import {
  FORMAT,
  anyTable,
  hangingTables,
  lookupKeys,
  pins,
} from "@hailstep/domain";
import type { AnyRow, Pin } from "@hailstep/domain";
import type { Firestore, Timestamp } from "firebase-admin/firestore";
import { tableRef } from "../core";
import type { Writer } from "../rows";

/** The ids of what was erased, by which older backups are made to forget it. */
export type Erasure = {
  pinIds?: string[];
  userIds?: string[];
  inviteIds?: string[];
};

export function stageErasure(
  writer: Writer,
  db: Firestore,
  workspaceId: string,
  erasure: Erasure,
): void {
  const ref = tableRef(db, workspaceId, "erasures").doc();
  writer.create(ref, { ...erasure, format: FORMAT });
}

/** Both times are the database's own, so none falls between two readings. */
export async function erasuresSince(
  db: Firestore,
  backup: { workspaceId: string; erasedUpTo: Timestamp },
): Promise<{ erasures: Erasure[]; readTime: Timestamp }> {
  const all = await tableRef(db, backup.workspaceId, "erasures").get();
  const erasures = all.docs
    .filter(({ createTime }) => createTime > backup.erasedUpTo)
    .map((stored) => stored.data() as Erasure);
  return { erasures, readTime: all.readTime };
}

/** Gives what is left of a backup's row after these erasures. */
export function eraserOf(
  erasures: readonly Erasure[],
): (table: string, row: AnyRow) => AnyRow | null {
  const all = (kind: keyof Erasure): Set<string> =>
    new Set(erasures.flatMap((erasure) => erasure[kind] ?? []));
  const [pinIds, userIds] = [all("pinIds"), all("userIds")];
  const inviteIds = all("inviteIds");

  return (table, row) => {
    if (table === "invites" && inviteIds.has(row.id)) return null;
    if (table === "teammates" && userIds.has(row.id)) {
      return { ...row, displayName: "" };
    }
    if (table === "pins" && pinIds.has(row.id)) {
      return { ...row, ...pins.erased?.(row as Pin), photoCount: 0 };
    }
    const name = hangingTables.find((hanging) => hanging === table);
    const erased = name && anyTable(name).erased;
    const isErased = name && lookupKeys(name, row).some((id) => pinIds.has(id));
    return erased && isErased ? erased(row) : row;
  };
}
