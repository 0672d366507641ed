import { attempt } from "es-toolkit";
import { z } from "zod";
import { sentChangeSchema } from "../contract";

export const MAX_ATTEMPTS = 5;
/** The reason of a stored change that this release cannot read. */
export const UNREADABLE = "unreadable";

const ids = z.array(z.string()).readonly();

const pendingChangeSchema = z.looseObject({
  ...sentChangeSchema.shape,
  table: z.string(),
  op: z.enum(["insert", "update", "delete"]),
  dependencies: z.object({ alters: ids, needs: ids }),
  /** How often the server has refused it. */
  attempts: z.int(),
  /** Why it last did. */
  reason: z.string().nullable(),
  /** The server's answer: its clock then, and what the author should know. */
  receipt: z.object({ at: z.number(), notices: ids }).nullable(),
});
export type PendingChange = z.infer<typeof pendingChangeSchema>;

export function hasFailed({ attempts, receipt }: PendingChange): boolean {
  return !receipt && attempts >= MAX_ATTEMPTS;
}

/** Deleting what the server does not have leaves nothing to retry or to tell. */
export function isNeedless(
  { op }: Pick<PendingChange, "op">,
  reason: string,
): boolean {
  return op === "delete" && reason === "not_found";
}

/** A text that makes no sense is listed as failed, and left as it is stored. */
export function readChange(key: string, text: string): PendingChange {
  const [, read] = attempt(() => pendingChangeSchema.parse(JSON.parse(text)));
  return (
    read ?? {
      id: key,
      format: 0,
      name: UNREADABLE,
      payload: text,
      baseVersion: 0,
      deviceId: "",
      madeAt: "",
      table: "",
      op: "update",
      dependencies: { alters: [], needs: [] },
      attempts: MAX_ATTEMPTS,
      reason: UNREADABLE,
      receipt: null,
    }
  );
}
