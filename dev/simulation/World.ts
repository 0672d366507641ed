import { Backend } from "./Backend";
import { Database } from "./Database";
import { diceOf } from "./Dice";
import type { Dice } from "./Dice";
import { VirtualTime } from "./VirtualTime";

export class World {
  readonly time = new VirtualTime();
  readonly dice: Dice;
  readonly backend: Backend;
  /** How long after its timestamp a write may commit, in milliseconds. */
  mostCommitLag = 0;

  constructor(seed: number) {
    this.dice = diceOf(seed);
    const stamp = (): number =>
      this.time.now() - this.dice.below(this.mostCommitLag);
    this.backend = new Backend(new Database(stamp), this.time);
  }
}
