import { z } from "zod";
import {
  contactSchema,
  doorSchema,
  idSchema,
  noteSchema,
  siteSchema,
  siteScopes,
  timeSchema,
  workToken,
} from "../core";
import type { Table } from "../core";
import { withSiteAndDoor } from "../pins/Pin";

const followUpSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  assigneeId: idSchema,
  /** The admin who last made or moved it for someone else. */
  requestedBy: idSchema.nullable(),
  dueAt: timeSchema,
  status: z.enum(["open", "done"]),
  closedAt: timeSchema.nullable(),
  /** When a person last altered it. A knock that meets it does not count. */
  updatedAt: timeSchema,
  note: noteSchema,
  contact: contactSchema.nullable(),
  door: doorSchema,
  site: siteSchema,
});
export type FollowUp = z.infer<typeof followUpSchema>;

const OWN_FIELDS = [
  "dueAt",
  "note",
  "status",
  "closedAt",
  "updatedAt",
] as const;

const countOpen = (row: FollowUp | null): number =>
  Number(row?.status === "open");

export const followUps: Table<FollowUp> = {
  schema: followUpSchema,
  access: {
    owner: { field: "assigneeId" },
    ownerAlters: OWN_FIELDS,
    ownerRemoves: true,
    forAdmins: {
      creates: true,
      alters: [...OWN_FIELDS, "assigneeId", "requestedBy"],
      removes: true,
    },
    derived: ["door", "site"],
  },
  scopes: (row) => [
    ...siteScopes(row.assigneeId, row.site),
    workToken(row.closedAt),
  ],
  following: "work",
  lookup: { field: "pinId" },
  onPin: {
    moved: withSiteAndDoor,
    marks: (pin, before, after) => ({
      ...pin,
      openFollowUps: pin.openFollowUps + countOpen(after) - countOpen(before),
    }),
  },
  backup: "restore",
  erased: (row) => ({ ...row, note: "", contact: null }),
};
