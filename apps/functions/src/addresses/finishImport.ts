import {
  Refusal,
  refuseWhilePaused,
  tableRef,
  untilUncontended,
} from "../core";
import type { Handler, MemberContext } from "../core";
import { stageJob } from "../jobs";
import { holdImport } from "./Imports";
import { packAddresses } from "./jobs/packAddresses";

/** Two jobs at once could each find a house missing from the book, and add it. */
async function isBookBusy({ db, workspace }: MemberContext): Promise<boolean> {
  const { docs } = await tableRef(db, workspace.id, "imports")
    .where("state", "in", ["working", "takingBack"])
    .get();
  return docs.some((other) => other.get("kind") === "addresses");
}

/** Ends the sending. An address file has changed nothing up to here. */
export const finishImport: Handler<"finishImport"> = (params, context) =>
  untilUncontended(async () => {
    refuseWhilePaused(context.workspace);
    const record = await holdImport(context, params.importId);
    if (record.state !== "sending") return {};

    const batch = context.db.batch();
    if (record.kind === "addresses") {
      if (await isBookBusy(context)) throw new Refusal("import_busy");
      const start = { workspaceId: params.workspaceId, params };
      const jobId = stageJob(batch, context, packAddresses, start);
      record.stage(batch, { state: "working", jobId, source: null });
    } else {
      record.stage(batch, { state: "done", source: null });
    }
    await batch.commit();
    return {};
  });
