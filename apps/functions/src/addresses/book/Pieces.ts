import {
  FORMAT,
  ROWS_IN_PART,
  addressBlockOf,
  roundedHouse,
} from "@hailstep/domain";
import type { House, HouseRow, Import } from "@hailstep/domain";
import { chunk, groupBy, memoize } from "es-toolkit";
import type {
  CollectionReference,
  DocumentSnapshot,
} from "firebase-admin/firestore";
import { crc32 } from "node:zlib";
import { Refusal, tableRef } from "../../core";
import type { RowTarget } from "../../rows";

// A file lists its houses in any order. They wait in buckets of whole blocks,
// so that each block is written once and no step holds more than one bucket.

/** Fits in a document even where every address is of the greatest length. */
const ROWS_IN_PIECE = 4000;

export type NumberedHouse = House & { line: number };

export function piecesRef({ db, workspace }: RowTarget): CollectionReference {
  return tableRef(db, workspace.id, "importPieces");
}

export function countBuckets({ rows }: Import): number {
  return Math.max(1, Math.ceil(rows / ROWS_IN_PART.addresses));
}

export function bucketName({ id }: Import, bucket: number): string {
  return `${id}_${bucket}`;
}

/** Storing a part again writes the same documents. */
export async function storePieces(
  target: RowTarget,
  record: Import,
  rows: readonly HouseRow[],
): Promise<void> {
  // More rows than were announced would overfill the buckets.
  if (record.parts >= countBuckets(record)) throw new Refusal("malformed");
  const bucketOf = memoize((block: string) =>
    bucketName(record, crc32(block) % countBuckets(record)),
  );
  const rounded = rows.map(([line, lat, lng, address]): HouseRow => {
    const house = roundedHouse({ lat, lng, address });
    return [line, house.lat, house.lng, address];
  });
  const buckets = groupBy(rounded, ([, lat, lng]) =>
    bucketOf(addressBlockOf({ lat, lng })),
  );
  await Promise.all(
    Object.entries(buckets).flatMap(([bucket, all]) =>
      chunk(all, ROWS_IN_PIECE).map((some, index) =>
        piecesRef(target)
          .doc(`${bucket}_${record.parts}_${index}`)
          .set({
            format: FORMAT,
            importId: record.id,
            bucket,
            rows: JSON.stringify(some),
          }),
      ),
    ),
  );
}

export function housesOfPiece(piece: DocumentSnapshot): NumberedHouse[] {
  return (JSON.parse(piece.get("rows")) as HouseRow[]).map(
    ([line, lat, lng, address]) => ({ line, lat, lng, address }),
  );
}
