import { z } from "zod";
import {
  contactSchema,
  doorSchema,
  idSchema,
  siteSchema,
  siteScopes,
  timeSchema,
  versionedShape,
  workToken,
} from "../core";
import type { Table } from "../core";
import { withSiteAndDoor } from "../pins/Pin";

export const stageSchema = z.enum([
  "appointment",
  "inspected",
  "proposal",
  "won",
  "lost",
]);
export type Stage = z.infer<typeof stageSchema>;

const dealSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  assigneeId: idSchema,
  /** The admin who last made or moved it for someone else. */
  requestedBy: idSchema.nullable(),
  contactName: contactSchema.shape.name,
  contactPhone: contactSchema.shape.phone,
  stage: stageSchema,
  ...versionedShape,
  /** In dollars. */
  value: z.number().min(0).nullable(),
  appointmentAt: timeSchema.nullable(),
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
  "contactName",
  "contactPhone",
  "stage",
  "version",
  "changedOn",
  "value",
  "appointmentAt",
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
  erased: (deal) => ({ ...deal, contactName: "", contactPhone: "" }),
};
