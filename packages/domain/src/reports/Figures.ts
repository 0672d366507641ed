import { orderBy, sum, sumBy } from "es-toolkit";
import type { Stage } from "../deals";
import type { Figures, Report } from "./Report";

/** Null where no deal has closed. */
export function winRate({ deals: { won, lost } }: Figures): number | null {
  return won + lost === 0 ? null : won / (won + lost);
}

export type FunnelStep = {
  step: "doors" | "opened" | "appointments" | "inspected" | "proposal" | "won";
  count: number;
  /** Null before there is a deal to put a value on. */
  dollars: number | null;
};

/** A deal counts in its stage and in those that it has passed. */
export function funnelOf(figures: Figures): FunnelStep[] {
  const { doors, outcomes, deals, cents } = figures;
  const opened = sum(Object.values(outcomes)) - outcomes.no_answer;
  const reached = (...stages: Stage[]): Omit<FunnelStep, "step"> => ({
    count: sumBy(stages, (stage) => deals[stage]),
    dollars: sumBy(stages, (stage) => cents[stage]) / 100,
  });
  return [
    { step: "doors", count: doors, dollars: null },
    { step: "opened", count: opened, dollars: null },
    { step: "appointments", count: outcomes.appointment, dollars: null },
    { step: "inspected", ...reached("inspected", "proposal", "won") },
    { step: "proposal", ...reached("proposal", "won") },
    { step: "won", ...reached("won") },
  ];
}

export const RANKINGS = {
  doors: ({ doors }) => doors,
  appointments: ({ outcomes }) => outcomes.appointment,
  won: ({ cents }) => cents.won / 100,
} satisfies Record<string, (figures: Figures) => number>;
export type Ranking = keyof typeof RANKINGS;

export function leaderboard(
  { reps }: Report,
  ranking: Ranking,
): (Figures & { repId: string })[] {
  const rows = Object.entries(reps).map(([repId, own]) => ({ repId, ...own }));
  return orderBy(rows, [RANKINGS[ranking], "doors", "repId"], ["desc"]);
}
