import type { Dependencies } from "./Dependencies";
import type { SentChange } from "./Protocol";
import type { Row, RowEdit, RowView } from "./Rows";

export type TableModel = {
  /** The shard that holds a row. A table without this is one shard. */
  placeOf?(row: Row): string;
  /** What `find` matches. */
  keysOf(row: Row): readonly string[];
  /** How its tombstones are asked for, if it has any. */
  deletions: "byToken" | "byTable" | "never";
};

export type Refusal = { refusal: string };

/** A change whose name and payload have been checked. */
export type ChangeModel<Standing> = {
  table: string;
  op: "insert" | "update" | "delete";
  dependencies: Dependencies;
  /** Read from the server's rows, without the queue on top. */
  baseVersionIn(view: RowView): number;
  run(
    view: RowView,
    given: { standing: Standing; baseVersion: number },
  ): { edits: RowEdit[] } | Refusal;
};

/**
 * The tables and changes that a device is handed. `Standing` is what the server
 * says of the member and the workspace.
 */
export type Model<Standing> = {
  format: number;
  /** When storage runs out, the last of these gives way first. */
  tables: Record<string, TableModel>;
  check(change: SentChange): ChangeModel<Standing> | Refusal;
  /** When it changes, the copy is pulled afresh. */
  epochOf(standing: Standing): number;
  /** The tokens that are followed without being asked for. */
  ownTokens(table: string, standing: Standing): readonly string[];
  /** It may change only where the own tokens do too. */
  mayFollow(table: string, token: string, standing: Standing): boolean;
  /** A token that brings a row, where the member's own tokens would not. */
  tokenFor(table: string, row: Row, standing: Standing): string | undefined;
};
