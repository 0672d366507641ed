import type { Import, Workspace } from "@hailstep/domain";
import { Refusal, amend, readWorkspace, refuseWhilePaused } from "../../core";
import type { Job, JobContext } from "../../jobs";
import { holdImport, importRef } from "../Imports";
import type { HeldImport } from "../Imports";

export type ImportParams = { workspaceId: string; importId: string };

export type ImportContext = JobContext & {
  workspace: Workspace;
  /** Reads the record. It ends the job once the import is being taken back. */
  hold(): Promise<HeldImport>;
};

type ImportWork<Params> = {
  kind: string;
  /** The import's state while the job runs, and once it has ended. */
  states: [during: Import["state"], after: Import["state"]];
  step(
    index: number,
    context: ImportContext,
    params: Params,
  ): Promise<{ next: number | null; done: number; total: number }>;
};

/** A job that works on one import in numbered steps, and keeps its state. */
export function importJob<Params extends ImportParams>({
  kind,
  states: [during, after],
  step,
}: ImportWork<Params>): Job<Params, number> {
  async function open(
    params: Params,
    job: JobContext,
  ): Promise<ImportContext | null> {
    const workspace = await readWorkspace(job.db, params.workspaceId);
    if (!workspace) return null;
    const target = { ...job, workspace };
    return {
      ...target,
      hold: () => holdImport(target, params.importId, [during]),
    };
  }

  async function close(
    context: ImportContext,
    { importId }: Params,
    state: Import["state"],
  ): Promise<void> {
    await amend<Pick<Import, "state">>(
      importRef(context, importId),
      (held) => ({
        state: held && held.state !== during ? held.state : state,
      }),
    );
  }

  return {
    kind,
    async step(params, cursor, job) {
      const context = await open(params, job);
      if (!context) throw new Refusal("not_found");
      refuseWhilePaused(context.workspace);
      const { next, ...progress } = await step(cursor ?? 0, context, params);
      if (next === null) await close(context, params, after);
      return { cursor: next, progress };
    },
    async abandon(params, _, job) {
      const context = await open(params, job);
      if (context) await close(context, params, "stopped");
    },
  };
}
