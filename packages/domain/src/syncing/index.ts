import { MAX_PUSH, pushReplySchema } from "@hailstep/sync";
import { z } from "zod";
import { idSchema, inWorkspace } from "../core";

export const syncServerTables = {
  receipts: { backup: "skip" },
  tombstones: { backup: "skip" },
} as const;

export const syncCalls = {
  pushChanges: {
    access: "member",
    input: inWorkspace.extend({
      /** Whose queue this is. It is never taken from anyone else. */
      authorId: idSchema,
      /** Each is checked apart, so that one bad change never fails its batch. */
      changes: z.array(z.looseObject({ id: z.string().max(64) })).max(MAX_PUSH),
    }),
    output: pushReplySchema,
  },
} as const;
