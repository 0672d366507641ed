import type { Workspace } from "@hailstep/domain";
import { readWorkspace } from "../core";
import type { Server } from "../core";
import { jobRef, stageJob } from "./Job";
import type { Job } from "./Job";

/** Longer than any call that was under way can go on writing. */
const LATER_MS = 60_000;

type InWorkspace = { workspaceId: string };

/** A job under a lease that nobody holds waits for `reviveJobs` to queue it. */
export async function runLater<Params extends InWorkspace, Cursor>(
  server: Server,
  job: Job<Params, Cursor>,
  params: Params,
): Promise<void> {
  const { workspaceId } = params;
  const batch = server.db.batch();
  const id = stageJob(batch, server, job, { workspaceId, params });
  const leaseUntil = server.now().getTime() + LATER_MS;
  await batch
    .update(jobRef(server.db, id), { state: "running", leaseUntil })
    .commit();
}

/** Null where it is gone, or paused: the job then starts over later. */
export async function workspaceToWrite<Params extends InWorkspace, Cursor>(
  server: Server,
  job: Job<Params, Cursor>,
  params: Params,
): Promise<Workspace | null> {
  const workspace = await readWorkspace(server.db, params.workspaceId);
  if (!workspace?.pausedBy) return workspace ?? null;
  await runLater(server, job, params);
  return null;
}
