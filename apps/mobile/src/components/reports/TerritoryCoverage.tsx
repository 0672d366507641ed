import { coverageOf, percentKnocked } from "@hailstep/domain";
import type { Report } from "@hailstep/domain";
import { compact, sortBy } from "es-toolkit";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { useIsLacking, useRows } from "../../hooks";
import { t } from "../../i18n";
import { formatCount } from "../../lib/Format";
import { formatShare, summaryOf } from "../../lib/reports/Wording";
import { ListChart } from "./Chart";
import { Meter } from "./Meter";

type TerritoryCoverageProps = { report: Report; territoryId: string | null };

/** Coverage is as of now. The figures under it are those of the report. */
export function TerritoryCoverage({
  report,
  territoryId,
}: TerritoryCoverageProps): ReactNode {
  const { rows: totals } = useRows("cellTotals");
  const coverage = useMemo(() => coverageOf(totals), [totals]);
  const territories = sortBy(
    useRows("territories").rows.filter(({ id }) => id === (territoryId ?? id)),
    [({ id }) => -(report.territories[id]?.doors ?? 0), "name"],
  );
  const isUncounted = useIsLacking("cellTotals");
  if (territories.length === 0 || isUncounted) return null;

  return (
    <ListChart lines={territories} title={t("reports.coverage.title")}>
      {({ id, name, colour }) => {
        const { pins = 0, unknocked = 0 } = coverage.get(id) ?? {};
        const share = percentKnocked({ pins, unknocked }) / 100;
        const figures = report.territories[id];
        const worked = t(`reports.coverage.${pins ? "knocked" : "noPins"}`, {
          knocked: formatCount(pins - unknocked),
          pins: formatCount(pins),
        });
        return (
          <Meter
            key={id}
            label={name}
            value={formatShare(share)}
            share={share}
            colour={colour}
            details={compact([worked, figures && summaryOf(figures)])}
          />
        );
      }}
    </ListChart>
  );
}
