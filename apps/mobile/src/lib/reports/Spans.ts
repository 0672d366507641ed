import { firstOfMonth } from "@hailstep/domain";
import type { DayRange } from "@hailstep/domain";
import { daysAfter } from "@hailstep/storms";
import { t } from "../../i18n";
import { formatDay } from "../Format";

const SPANS = {
  today: (to) => ({ from: to, to }),
  yesterday: (day) => ({ from: daysAfter(day, -1), to: daysAfter(day, -1) }),
  week: (to) => ({ from: daysAfter(to, -6), to }),
  month: (to) => ({ from: daysAfter(to, -29), to }),
  thisMonth: (to) => ({ from: firstOfMonth(to), to }),
  year: (to) => ({ from: daysAfter(to, -364), to }),
} satisfies Record<string, (today: string) => DayRange>;

/** A named span moves on with the day. */
export type Span = keyof typeof SPANS | DayRange;
export const NAMED_SPANS = Object.keys(SPANS) as (keyof typeof SPANS)[];

export function rangeOf(span: Span, today: string): DayRange {
  return typeof span === "string" ? SPANS[span](today) : span;
}

export function formatSpan(span: Span): string {
  if (typeof span === "string") return t(`reports.spans.${span}`);
  return span.from === span.to
    ? formatDay(span.from)
    : `${formatDay(span.from)} – ${formatDay(span.to)}`;
}
