import { ROWS_IN_PART, addressBlockOf, update } from "@hailstep/domain";
import { chunk, groupBy } from "es-toolkit";
import { commitRows } from "../../rows";
import { housesInBlocks } from "../book/Book";
import { packNewHouses } from "../book/Packing";
import {
  bucketName,
  countBuckets,
  housesOfPiece,
  piecesRef,
} from "../book/Pieces";
import { NOTHING_DONE, stageParts } from "../Parts";
import { importJob } from "./ImportJob";

const ROWS_IN_COMMIT = 40;

/** Moves a file's houses from their buckets into the address book. */
export const packAddresses = importJob({
  kind: "packAddresses",
  states: ["working", "done"],
  async step(bucket, context) {
    const record = await context.hold();
    const { docs: pieces } = await piecesRef(context)
      .where("bucket", "==", bucketName(record, bucket))
      .get();
    const houses = pieces.flatMap(housesOfPiece);
    const blocks = groupBy(houses, addressBlockOf);
    // Its own rows are left out, so that a repeated step writes the same ones.
    const known = await housesInBlocks(context, Object.keys(blocks), record.id);
    const { rows, skipped } = packNewHouses(record.id, blocks, known);

    for (const some of chunk(rows, ROWS_IN_COMMIT)) {
      await commitRows(context, async (_, batch) => {
        // No row may land once the import is being taken back.
        (await context.hold()).stage(batch, { state: "working" });
        return some.map((row) => update("addressCells", row));
      });
    }
    await commitRows(context, async (_, batch) => {
      pieces.forEach(({ ref }) => batch.delete(ref));
      stageParts(batch, context, await context.hold(), [
        { ...NOTHING_DONE, houses: houses.length - skipped.length },
        ...chunk(skipped, ROWS_IN_PART.addresses).map((some) => ({
          ...NOTHING_DONE,
          skipped: some,
        })),
      ]);
      return [];
    });

    const share = (bucket + 1) / countBuckets(record);
    return {
      next: share < 1 ? bucket + 1 : null,
      done: Math.round(record.rows * share),
      total: record.rows,
    };
  },
});
