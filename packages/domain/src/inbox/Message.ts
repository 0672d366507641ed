import { z } from "zod";
import { idSchema, timeSchema } from "../core";

const contentSchema = z.discriminatedUnion("kind", [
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
