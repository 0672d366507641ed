import { housePinId, insert, newPin } from "@hailstep/domain";
import type { House } from "@hailstep/domain";
import type { Area } from "@hailstep/geo";
import { readAll } from "@hailstep/sync";
import { chunk, compact } from "es-toolkit";
import { commitRows } from "../../rows";
import { housesInArea } from "../book/AreaHouses";
import { NOTHING_DONE, stageParts } from "../Parts";
import { placerOf } from "../../territories/Placer";
import { importJob } from "./ImportJob";
import type { ImportContext, ImportParams } from "./ImportJob";

const PINS_IN_COMMIT = 300;

function pinAll(context: ImportContext, houses: House[]): Promise<unknown> {
  const doors = houses.map((house) => ({ ...house, id: housePinId(house) }));
  return commitRows(context, async (view, batch) => {
    const record = await context.hold();
    // A house's pin may have been moved away, or tapped a moment ago.
    const missing = await view.resolve(() =>
      compact(readAll(doors, (door) => !view.get("pins", door.id) && door)),
    );
    const placement = await placerOf(view, missing);
    const made = missing.map(({ id }) => id);
    stageParts(batch, context, record, [{ ...NOTHING_DONE, made }]);
    const origin = {
      workspaceId: context.workspace.id,
      createdBy: record.createdBy,
      createdAt: context.now().toISOString(),
    };
    return missing.map((door) =>
      insert("pins", newPin({ ...door, ...placement(door), ...origin })),
    );
  });
}

/** Gives a pin to each house of an area that has none, a block at a time. */
export const pinArea = importJob<
  ImportParams & { area: Area; blocks: string[] }
>({
  kind: "pinArea",
  states: ["working", "done"],
  async step(index, context, { area, blocks }) {
    const { unpinned } = await housesInArea(context, area, blocks[index] ?? "");
    for (const some of chunk(unpinned, PINS_IN_COMMIT))
      await pinAll(context, some);
    const { counts, rows } = await context.hold();
    const next = index + 1 < blocks.length ? index + 1 : null;
    return { next, done: counts.added, total: rows };
  },
});
