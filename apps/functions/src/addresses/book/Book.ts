import { housesOf } from "@hailstep/domain";
import type { House } from "@hailstep/domain";
import type {
  CollectionReference,
  DocumentSnapshot,
} from "firebase-admin/firestore";
import { matchingAny, tableRef } from "../../core";
import { rowOf } from "../../rows";
import type { RowTarget } from "../../rows";

export function bookRef({ db, workspace }: RowTarget): CollectionReference {
  return tableRef(db, workspace.id, "addressCells");
}

export function storedHouses(stored: DocumentSnapshot): readonly House[] {
  return stored.exists ? housesOf(rowOf<"addressCells">(stored)) : [];
}

export async function housesInBlocks(
  target: RowTarget,
  blocks: readonly string[],
  butForImport?: string,
): Promise<House[]> {
  const rows = await matchingAny(blocks, (some) =>
    bookRef(target).where("block", "in", some),
  );
  return rows
    .filter((row) => row.get("importId") !== butForImport)
    .flatMap(storedHouses);
}
