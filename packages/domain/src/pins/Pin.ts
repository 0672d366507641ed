import { z } from "zod";
import {
  contactSchema,
  doorOf,
  doorSchema,
  idSchema,
  noteSchema,
  siteOf,
  siteScopes,
  textSchema,
  timeSchema,
  versionedShape,
} from "../core";
import type { Door, Site, Table } from "../core";

export const pinStatusSchema = z.enum([
  "new",
  "no_answer",
  "not_interested",
  "interested",
  "appointment",
  "customer",
]);
export type PinStatus = z.infer<typeof pinStatusSchema>;

export const accuracySchema = z.number().min(0).max(1e6).nullable();

/** A door, with the accuracy of one that is where the phone is. */
export const knockedDoorSchema = doorSchema.extend({
  accuracy: accuracySchema.optional(),
});
export type KnockedDoor = z.infer<typeof knockedDoorSchema>;

const pinSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  ...doorSchema.shape,
  /** Metres, while the pin stands where a phone was and not on the roof. */
  accuracy: accuracySchema,
  status: pinStatusSchema,
  /** The smallest of `territoryIds`. */
  territoryId: idSchema.nullable(),
  territoryIds: z.array(idSchema),
  /** Only on older pins, where it is kept as stored. Tombstones now tell this. */
  formerTerritoryIds: z.array(idSchema).optional(),
  createdBy: idSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
  ...versionedShape,
  /** The latest name and phone given at this door, or in an imported list. */
  contact: contactSchema.nullable(),
  /** What an imported list said of this door. */
  lead: z
    .object({ importId: idSchema, email: textSchema(254), note: noteSchema })
    .nullable(),
  /** One entry for each Visit, in the order recorded. */
  knocks: z.array(
    z.object({ visitId: idSchema, repId: idSchema, at: timeSchema }),
  ),
  /** Others who pinned the same house. It lets them add rows, and read none. */
  joinedBy: z.array(idSchema),
  openFollowUps: z.int(),
  photoCount: z.int(),
  doNotKnock: z.boolean(),
  wasCustomer: z.boolean(),
});
export type Pin = z.infer<typeof pinSchema>;

const PLACED_FIELDS = ["lat", "lng", "address", "accuracy"] as const;

export const pins: Table<Pin> = {
  schema: pinSchema,
  access: {
    owner: { field: "createdBy" },
    ownerAlters: PLACED_FIELDS,
    ownerRemoves: true,
    forAdmins: { alters: PLACED_FIELDS, removes: true },
    derived: [
      "status",
      "version",
      "changedOn",
      "updatedAt",
      "territoryId",
      "territoryIds",
      "contact",
      "knocks",
      "joinedBy",
      "openFollowUps",
      "photoCount",
      "doNotKnock",
      "wasCustomer",
    ],
    fillable: ["address"],
  },
  scopes: (pin) => siteScopes(pin.createdBy, siteOf(pin)),
  following: "doors",
  backup: "restore",
  erased: (pin) => ({
    ...pin,
    contact: null,
    lead: pin.lead && { ...pin.lead, email: "", note: "" },
  }),
};

export function withSite<R extends { site: Site }>(row: R, pin: Pin): R {
  return { ...row, site: siteOf(pin) };
}

export function withSiteAndDoor<R extends { site: Site; door: Door }>(
  row: R,
  pin: Pin,
): R {
  return { ...withSite(row, pin), door: doorOf(pin) };
}
