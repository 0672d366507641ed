import { boundsOverlap, padBounds } from "@hailstep/geo";
import { compact, groupBy, orderBy, uniq, without } from "es-toolkit";
import { groupSignals } from "./Grouping";
import { NEARBY_MILES } from "./Nearby";
import { isEvidence } from "./Signal";
import type { Signal } from "./Signal";
import type { Storm } from "./Storm";
import { summarise } from "./Summary";

export type Regrouped = { signals: Signal[]; storms: Storm[] };

/**
 * One day's storms after its signals have changed. A storm keeps its id as it
 * grows and as finals and closed swaths take over, so that links to it hold and
 * nobody is told of it twice.
 */
export function regroup(
  signals: readonly Signal[],
  held: readonly Storm[],
): Regrouped {
  const replaced = groupBy(signals, ({ replacedBy }) => replacedBy ?? "");
  const groups = groupSignals(signals.filter(isEvidence)).map((members) => {
    const kin = members.flatMap((s) => [s, ...(replaced[s.id] ?? [])]);
    const knownAs = uniq(compact(kin.map(({ stormId }) => stormId))).sort();
    return { members, knownAs, summary: summarise(members) };
  });
  const orphans = held.filter(({ id }) =>
    groups.every(({ knownAs }) => !knownAs.includes(id)),
  );

  const storms = new Map<string, Storm>();
  const stormIds = new Map<Signal, string>();
  for (const group of orderBy(groups, [(g) => g.summary.rank], ["desc"])) {
    const { members, knownAs, summary } = group;
    const around = padBounds(summary.bounds, NEARBY_MILES);
    const near = orphans.filter(({ bounds }) => boundsOverlap(bounds, around));
    const claims = [...knownAs, ...near.map(({ id }) => id)];
    const id =
      claims.find((claim) => !storms.has(claim)) ??
      `${summary.id}-${held.length}`;
    const earlier = held
      .filter((storm) => claims.includes(storm.id))
      .flatMap(({ formerIds }) => formerIds);
    const formerIds = without(uniq([...claims, ...earlier]), id).sort();
    const standing = { id, formerIds, isRetired: false, replacedBy: null };
    storms.set(id, { ...summary, ...standing });
    members.forEach((member) => stormIds.set(member, id));
  }

  const live = [...storms.values()];
  const retired = held
    .filter(({ id }) => !storms.has(id))
    .map((storm) => {
      const heir = live.find(({ formerIds }) => formerIds.includes(storm.id));
      return { ...storm, isRetired: true, replacedBy: heir?.id ?? null };
    });
  return {
    signals: signals.map((signal) => ({
      ...signal,
      stormId: stormIds.get(signal) ?? signal.stormId,
    })),
    storms: [...live, ...retired],
  };
}
