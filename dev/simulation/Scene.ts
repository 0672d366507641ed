import type { TableName } from "@hailstep/domain";
import type { Row } from "@hailstep/sync";
import type { Phone } from "./Phone";
import type { World } from "./World";

export const USERS = ["admin", "rep-1", "rep-2", "rep-3"];
export const TERRITORIES = ["north", "south"];

/** A change that a phone said was saved. */
type Saved = { id: string; phone: Phone; userId: string };

/** One schedule's world, with what has been promised in it. */
export type Scene = {
  world: World;
  saved: Saved[];
  discarded: Set<string>;
  /** The rows that a restore would put back. */
  backup: [TableName, Row[]][] | null;
};

/** One thing that happens, on or to a phone. It waits for nothing. */
export type Step = (scene: Scene, phone: Phone) => unknown;
