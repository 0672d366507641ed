import { BACKUPS_KEPT } from "@hailstep/domain";
import type { Handler } from "../../core";
import { unfinishedJobs } from "../../jobs";
import { listedBackups } from "./Backups";
import { backUp } from "./backUpNow";

export const listBackups: Handler<"listBackups"> = async (input, { db }) => {
  // Jobs come first, so that a backup which ends meanwhile is in one or both.
  const { docs } = await unfinishedJobs(db, input.workspaceId).get();
  const backups = await listedBackups(db, input.workspaceId);
  return {
    backups: backups.slice(0, BACKUPS_KEPT),
    jobId: docs.find((job) => job.get("kind") === backUp.kind)?.id ?? null,
  };
};
