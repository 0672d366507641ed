import { haversineMiles } from "@hailstep/geo";
import type { Signal, SourceRef } from "@hailstep/storms";
import { compact } from "es-toolkit";
import { t } from "../../i18n";
import { formatDateTime, formatMiles } from "../Format";
import { formatMagnitude } from "./Wording";

/** What changed between one of a report's earlier versions and the next. */
export function changesSince(
  { hazard, timeZone, sources }: Signal,
  before: SourceRef,
): string[] {
  const next = sources[sources.indexOf(before) - 1];
  const after = next?.originalId === before.originalId ? next : sources[0];
  const both = (
    word: (source: SourceRef) => string,
  ): Record<string, string> => ({
    before: word(before),
    after: word(after),
  });
  const miles =
    before.point && after.point ? haversineMiles(before.point, after.point) : 0;

  const changes = compact([
    before.magnitude !== after.magnitude &&
      t(
        "weather.lineage.size",
        both(({ magnitude }) => formatMagnitude({ hazard, magnitude })),
      ),
    before.occurredAt !== after.occurredAt &&
      t(
        "weather.lineage.time",
        both(({ occurredAt }) => formatDateTime(occurredAt, timeZone)),
      ),
    miles > 0 && t("weather.lineage.moved", { miles: formatMiles(miles) }),
  ]);
  return changes.length > 0 ? changes : [t("weather.lineage.unchanged")];
}
