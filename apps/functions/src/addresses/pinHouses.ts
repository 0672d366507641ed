import { MAX_CORNERS } from "@hailstep/domain";
import type { Import } from "@hailstep/domain";
import { boundsOf, simplifyArea } from "@hailstep/geo";
import { refuseWhilePaused, untilUncontended } from "../core";
import type { Handler } from "../core";
import { stageJob } from "../jobs";
import { surveyArea } from "./book/AreaHouses";
import { importRef, newImport, repeated } from "./Imports";
import { pinArea } from "./jobs/pinArea";

/** "Pin every house". It is listed with the imports, so it can be taken back. */
export const pinHouses: Handler<"pinHouses"> = (input, context) =>
  untilUncontended(async () => {
    refuseWhilePaused(context.workspace);
    const { workspaceId, importId, name } = input;
    const held = await importRef(context, importId).get();
    if (held.exists) return repeated(context, held.data() as Import, "houses");

    // The job's document has to hold the outline.
    const area = simplifyArea(input.area, MAX_CORNERS);
    const { unpinned, blocks } = await surveyArea(context, area);
    const batch = context.db.batch();
    const params = { workspaceId, importId, area, blocks };
    const record = newImport(context, {
      id: importId,
      kind: "houses",
      name,
      state: "working",
      jobId: stageJob(batch, context, pinArea, { workspaceId, params }),
      source: null,
      rows: unpinned,
      bounds: boundsOf(area),
    });
    await batch.create(held.ref, record).commit();
    return record;
  });
