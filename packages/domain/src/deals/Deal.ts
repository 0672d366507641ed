import { z } from "zod";
import {
  doorSchema,
  idSchema,
  siteSchema,
  siteScopes,
  timeSchema,
  versionedShape,
  workToken,
} from "../core";
import type { Table } from "../core";
import { pinStatusSchema, withSiteAndDoor } from "../pins/Pin";
import { NO_HOMEOWNER, dealDetailsSchema } from "./Details";

export const stageSchema = z.enum([
  "appointment",
  "inspected",
  "proposal",
  "won",
  "lost",
]);
export type Stage = z.infer<typeof stageSchema>;

export function isClosedStage(stage: Stage): boolean {
  return stage === "won" || stage === "lost";
}

const dealSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  assigneeId: idSchema,
  /** The admin who last made or moved it for someone else. */
  requestedBy: idSchema.nullable(),
  ...dealDetailsSchema.shape,
  stage: stageSchema,
  ...versionedShape,
  /** Its place in its column: the lowest is on top. */
  rank: z.number(),
  /** Each stage that it entered, oldest first. */
  history: z.array(
    z.object({ stage: stageSchema, at: timeSchema, byId: idSchema }),
  ),
  /** The pin as it was before the win, for a win that is taken back. */
  beforeWin: z
    .object({ status: pinStatusSchema, wasCustomer: z.boolean() })
    .nullable(),
  /** Ids made on devices for appointments that joined this deal. */
  aliases: z.array(idSchema),
  createdAt: timeSchema,
  /** When a person last altered it. */
  updatedAt: timeSchema,
  /** When it was won or lost. */
  closedAt: timeSchema.nullable(),
  door: doorSchema,
  site: siteSchema,
});
export type Deal = z.infer<typeof dealSchema>;

const OWN_FIELDS = [
  ...dealDetailsSchema.keyof().options,
  "stage",
  "version",
  "changedOn",
  "rank",
  "history",
  "beforeWin",
  "updatedAt",
  "closedAt",
] as const;

export const deals: Table<Deal> = {
  schema: dealSchema,
  access: {
    owner: { field: "assigneeId" },
    ownerAlters: OWN_FIELDS,
    ownerRemoves: true,
    forAdmins: {
      creates: true,
      alters: [...OWN_FIELDS, "assigneeId", "requestedBy"],
      removes: true,
    },
    derived: ["aliases", "door", "site"],
  },
  scopes: (deal) => [
    ...siteScopes(deal.assigneeId, deal.site),
    workToken(deal.closedAt),
  ],
  following: "work",
  lookup: { field: "pinId" },
  onPin: { moved: withSiteAndDoor },
  backup: "restore",
  erased: (deal) => ({ ...deal, ...NO_HOMEOWNER }),
};
