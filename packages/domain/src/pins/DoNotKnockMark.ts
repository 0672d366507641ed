import { z } from "zod";
import {
  idSchema,
  noteSchema,
  siteSchema,
  siteScopes,
  timeSchema,
} from "../core";
import type { Table } from "../core";
import { withSite } from "./Pin";

/** A pin has at most one mark, which has the pin's id. */
const markSchema = z.object({
  id: idSchema,
  pinId: idSchema,
  authorId: idSchema,
  note: noteSchema,
  at: timeSchema,
  site: siteSchema,
});
export type DoNotKnockMark = z.infer<typeof markSchema>;

export const doNotKnockMarks: Table<DoNotKnockMark> = {
  schema: markSchema,
  access: {
    owner: { field: "authorId" },
    ownerAlters: [],
    ownerRemoves: false,
    forAdmins: { removes: true },
    derived: ["site"],
  },
  scopes: (mark) => siteScopes(mark.authorId, mark.site),
  following: "doors",
  lookup: { field: "pinId" },
  onPin: {
    moved: withSite,
    marks: (pin, _, after) => ({ ...pin, doNotKnock: after !== null }),
  },
  backup: "keep",
  erased: (mark) => ({ ...mark, note: "" }),
};
