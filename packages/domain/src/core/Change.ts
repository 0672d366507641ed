import type { Dependencies, RowView } from "@hailstep/sync";
import type { z } from "zod";
import type { Notice, Reason, Rows, TableName } from "../registry";
import type { Actor } from "./Membership";
import type { Sight } from "./Sight";

export type View = RowView<Rows>;

export type Write = {
  [T in TableName]: {
    op: "insert" | "update" | "delete";
    table: T;
    row: Rows[T];
  };
}[TableName];

function writer(op: Write["op"]) {
  return <T extends TableName>(table: T, row: Rows[T]): Write =>
    ({ op, table, row }) as Write;
}

/** Refused as `id_taken` where a row has this id. */
export const insert = writer("insert");
export const update = writer("update");
export const remove = writer("delete");

export type Refused = { refusal: Reason };
export type Verdict = { writes: Write[]; notices?: Notice[] } | Refused;

export const NO_WRITES: Verdict = { writes: [] };

export function refuse(refusal: Reason): Refused {
  return { refusal };
}

export type ChangeContext = {
  view: View;
  actor: Actor;
  sight: Sight;
  /** When the person did it, and never later than now. */
  at: string;
  /** When it is recorded, in milliseconds. Unlike `at`, no phone can choose it. */
  now: number;
  deviceId: string;
  baseVersion: number;
};

/** One thing that a person does. The device and the server run the same code. */
export type Change<Schema extends z.ZodType = z.ZodType> = {
  schema: Schema;
  /** The main row's table and what happens to it, for the queue's record. */
  table: TableName;
  op: Write["op"];
  dependencies(payload: z.output<Schema>): Dependencies;
  /** The row whose version is this change's `baseVersion`. */
  contests?(payload: z.output<Schema>): { table: "pins" | "deals"; id: string };
  /** Pure: no clock, no random ids, and nothing read but through the view. */
  apply(payload: z.output<Schema>, context: ChangeContext): Verdict;
};
