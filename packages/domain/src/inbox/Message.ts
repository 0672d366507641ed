import { z } from "zod";
import { idSchema, timeSchema } from "../core";

const stormAlertSchema = z.object({
  kind: z.literal("storm"),
  stormId: idSchema,
  place: z.string().nullable(),
  occurredAt: timeSchema,
  timeZone: z.string(),
  hailInches: z.number().nullable(),
  windMph: z.number().nullable(),
  isSample: z.boolean(),
  touched: z.enum(["customer", "territory", "watch_area"]),
  /** The territory's or the watch area's. A customer is never named. */
  name: z.string(),
});
export type StormAlert = z.infer<typeof stormAlertSchema>;

const contentSchema = z.discriminatedUnion("kind", [
  stormAlertSchema,
  z.object({
    kind: z.literal("route_assigned"),
    routeId: idSchema,
    name: z.string(),
    stops: z.int(),
  }),
  z.object({
    kind: z.literal("territory_assigned"),
    territoryId: idSchema,
    name: z.string(),
  }),
  z.object({ kind: z.literal("restore_unfinished"), backupAt: timeSchema }),
]);
export type MessageContent = z.infer<typeof contentSchema>;

/** Stored at `users/{userId}/inbox/{id}`. The app words it. */
export const messageSchema = z.object({
  /** Follows from what it tells of, so that each thing is told once. */
  id: z.string(),
  workspaceId: idSchema,
  content: contentSchema,
  createdAt: timeSchema,
  read: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;
