import type { Row } from "@hailstep/sync";
import type { z } from "zod";
import type { Pin } from "../pins";

/** Who may write a table's rows. `mayWrite` denies whatever is not listed. */
type Access<R> = {
  /** The field that names the owner, or the group that owns every row. */
  owner: { field: keyof R } | "admins" | "server";
  /** The fields that the owner may alter once the row exists. */
  ownerAlters: readonly (keyof R)[];
  ownerRemoves: boolean;
  /** What the server does for an admin to a row that is someone else's. */
  forAdmins?: {
    creates?: boolean;
    alters?: readonly (keyof R)[];
    removes?: boolean;
  };
  /** Fields that the server works out from other rows, whoever wrote those. */
  derived?: readonly (keyof R)[];
  /** Fields that the server fills for any member while they are null. */
  fillable?: readonly (keyof R)[];
  /** Lists from which the server takes a pin that any member has ruled out. */
  shrinkable?: readonly (keyof R)[];
};

/**
 * Which rows of a table a device follows.
 * - `doors`: a rep's tokens; for an admin, the cells that they look at.
 * - `work`: a rep's tokens; for an admin, all open rows and months on demand.
 * - `assigned`: a rep's tokens; for an admin, all.
 * - `admins`: all for an admin, none for a rep.
 * - `members`: all, for every member.
 * - `cells`: the cells asked for, for every member.
 */
export type Following =
  "doors" | "work" | "assigned" | "admins" | "members" | "cells";

/** How the rows that hang on a pin keep in step with it. */
type OnPin<R> = {
  /** The row once its pin has a new place, address or territories. */
  moved(row: R, pin: Pin): R;
  /** What is left of the row once its pin is deleted. By default, nothing. */
  deleted?(row: R, pin: Pin): R | null;
  /** The pin with the marks that this edit of one of its rows gives it. */
  marks?(pin: Pin, before: R | null, after: R | null): Pin;
};

/** A synced table: the collection of that name under a workspace. */
export type Table<R extends Row> = {
  schema: z.ZodType<R>;
  access: Access<R>;
  scopes(row: R): string[];
  following: Following;
  /** The text field, or list of texts, that `view.find` matches. */
  lookup?: { field: keyof R & string; isList?: boolean };
  /** Its lookup keys are then the ids of pins. */
  onPin?: OnPin<R>;
  /**
   * - `restore`: backed up, and put back by a restore.
   * - `keep`: backed up, and never rolled back.
   * - `recount`: not backed up, and worked out again from the other tables.
   */
  backup: "restore" | "keep" | "recount";
  /** The row without a homeowner's details, or null where none of it stays. */
  erased?(row: R): R | null;
};

/** A collection under a workspace that only the server writes or follows. */
export type ServerTable = { backup: "keep" | "recount" | "skip" };
