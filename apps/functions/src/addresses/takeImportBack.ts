import { refuseWhilePaused, untilUncontended } from "../core";
import type { Handler } from "../core";
import { stageJob } from "../jobs";
import { holdImport } from "./Imports";
import { undoImport } from "./jobs/undoImport";

/** It also stops an import that is still under way. */
export const takeImportBack: Handler<"takeImportBack"> = (input, context) =>
  untilUncontended(async () => {
    refuseWhilePaused(context.workspace);
    const record = await holdImport(context, input.importId);
    if (record.state === "takingBack" || record.state === "takenBack")
      return {};

    const batch = context.db.batch();
    const jobId = stageJob(batch, context, undoImport, {
      workspaceId: input.workspaceId,
      params: input,
    });
    record.stage(batch, { state: "takingBack", jobId, source: null });
    await batch.commit();
    return {};
  });
