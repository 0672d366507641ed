import { z } from "zod";

/** What a workspace's admins see of `jobs/{id}`. */
export const jobStatusSchema = z.object({
  id: z.string(),
  kind: z.string(),
  workspaceId: z.string().nullable(),
  state: z.enum(["queued", "running", "done", "failed"]),
  /** `total` is null while it is not known. */
  progress: z.object({ done: z.number(), total: z.number().nullable() }),
  /** In ms, while a step that has failed is being tried again. */
  failingSince: z.number().nullish(),
  /** Why it failed, as a reason code. */
  reason: z.string().nullable(),
  /** What it found, once it is done. The call that starts it names the shape. */
  result: z.unknown().optional(),
});
export type JobStatus = z.infer<typeof jobStatusSchema>;

export function isOver(job: Partial<JobStatus> | undefined): boolean {
  return job?.state === "done" || job?.state === "failed";
}
