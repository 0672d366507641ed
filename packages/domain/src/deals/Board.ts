import { groupBy, sumBy } from "es-toolkit";
import { plainText } from "../addresses/Words";
import { onceEach } from "../core";
import { stageSchema } from "./Deal";
import type { Deal, Stage } from "./Deal";

/** Ranks count milliseconds, so this leaves a card's neighbours room to spare. */
const RANK_STEP = 1000;

export type BoardColumn = { stage: Stage; deals: Deal[]; total: number };

export type BoardFilter = {
  /** Null is everyone. */
  repId: string | null;
  search: string;
  /** Deals that were closed before this time are left out, unless searched for. */
  closedSince: string;
};

/** Kept for each row, since a search goes through them all at every keystroke. */
const textOf = onceEach((deal: Deal): string => {
  const { contactName, contactEmail, contactPhone, insurer, door } = deal;
  const digits = contactPhone.replace(/\D/g, "");
  const fields = [contactName, contactEmail, digits, insurer, door.address];
  return plainText([...fields, deal.claimNumber].join(" "));
});

function matches(deal: Deal, words: string[]): boolean {
  const text = textOf(deal);
  return words.every((word) => text.includes(word));
}

export function boardOf(
  deals: readonly Deal[],
  { repId, search, closedSince }: BoardFilter,
): BoardColumn[] {
  const words = plainText(search).match(/[\p{L}\p{N}]+/gu);
  const shown = deals.filter(
    (deal) =>
      (repId === null || deal.assigneeId === repId) &&
      (words
        ? matches(deal, words)
        : deal.closedAt === null || deal.closedAt >= closedSince),
  );
  shown.sort((a, b) => a.rank - b.rank || (a.id < b.id ? -1 : 1));
  const byStage = groupBy(shown, (deal) => deal.stage);
  return stageSchema.options.map((stage) => {
    const cards = byStage[stage] ?? [];
    const cents = sumBy(cards, ({ value }) => Math.round((value ?? 0) * 100));
    return { stage, deals: cards, total: cents / 100 };
  });
}

/** The rank that puts a card at this index among a column's other cards. */
export function rankAt(others: readonly Deal[], index: number): number | null {
  const above = others[index - 1]?.rank;
  const below = others[index]?.rank;
  if (above === undefined)
    return below === undefined ? null : below - RANK_STEP;
  return below === undefined ? above + RANK_STEP : (above + below) / 2;
}
