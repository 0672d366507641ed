import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Every choice of a schedule, so that its seed replays it. */
export type Dice = {
  below(limit: number): number;
  chance(share: number): boolean;
  pick<T>(items: readonly T[]): T | undefined;
  newId(): string;
  lastId(): string;
};

export function diceOf(seed: number): Dice {
  const generator = mersenne(seed);
  const below = (limit: number): number =>
    limit > 1 ? uniformInt(generator, 0, limit - 1) : 0;
  let ids = 0;
  const lastId = (): string =>
    `00000000-0000-4000-8000-${String(ids).padStart(12, "0")}`;
  return {
    below,
    chance: (share) => share > 0 && below(1000) < share * 1000,
    pick: (items) => items[below(items.length)],
    lastId,
    newId() {
      ids++;
      return lastId();
    },
  };
}
