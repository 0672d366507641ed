import { z } from "zod";

/** The most changes that one push carries. */
export const MAX_PUSH = 200;
export const PUSH_TIMEOUT_MS = 30_000;

/** A change as it travels. The server checks its name and payload by itself. */
export const sentChangeSchema = z.strictObject({
  id: z.uuid(),
  format: z.int(),
  name: z.string().max(60),
  payload: z.unknown(),
  /** The last version seen from the server, of the row that it contests. */
  baseVersion: z.int().min(0).max(1e9),
  deviceId: z.uuid(),
  /** When the person did it, by the device's clock. */
  madeAt: z.iso.datetime(),
});
export type SentChange = z.infer<typeof sentChangeSchema>;

const pushResultSchema = z.discriminatedUnion("status", [
  z.object({
    id: z.string(),
    status: z.literal("applied"),
    /** A code for what the author should know, such as a lost conflict. */
    notices: z.array(z.string()),
  }),
  z.object({
    id: z.string(),
    status: z.literal("refused"),
    reason: z.string(),
  }),
  // Not tried, for contention or behind a refused change. It costs no attempt.
  z.object({ id: z.string(), status: z.literal("held") }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  /** The database's clock in milliseconds, no earlier than these commits. */
  serverTime: z.number(),
});
export type PushReply = z.infer<typeof pushReplySchema>;
