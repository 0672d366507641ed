import { chunk, range } from "es-toolkit";
import type { Measure } from "./Facts";

// A report's time goes on decoding fields, so three counts share one number, five
// digits each: 3_00000_00012 is 12, 0 and 3. Sums and differences still hold, as
// no rep does one thing 100,000 times in a month. The groups are a stored format.

const BASE = 100_000;
const GROUPS: Measure[][] = [
  ["outcomes:no_answer", "outcomes:not_interested", "outcomes:interested"],
  ["outcomes:come_back", "outcomes:appointment", "deals:appointment"],
  ["deals:inspected", "deals:proposal"],
  ["deals:won", "deals:lost"],
  ...chunk(
    range(24).flatMap((hour): Measure[] => [`shut:${hour}`, `opened:${hour}`]),
    3,
  ),
];
const groups = new Map<string, string[]>(
  GROUPS.flatMap((group) => group.map((measure) => [measure, group] as const)),
);

/** A group is stored under its first measure. Any other measure stands alone. */
export function pack(measure: string, count: number): [string, number] {
  const group = groups.get(measure) ?? [measure];
  return [group[0] ?? measure, count * BASE ** group.indexOf(measure)];
}

export function unpack(name: string, stored: number): [string, number][] {
  const counts = groups
    .get(name)
    ?.map((measure, at): [string, number] => [
      measure,
      Math.trunc(stored / BASE ** at) % BASE,
    ]);
  return counts ?? [[name, stored]];
}
