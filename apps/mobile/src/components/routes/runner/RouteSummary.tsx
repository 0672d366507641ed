import { pinStatusSchema } from "@hailstep/domain";
import type { Pin, Route } from "@hailstep/domain";
import { countBy } from "es-toolkit";
import type { ReactNode } from "react";
import { Fact, Panel, Text } from "../..";
import { t } from "../../../i18n";
import { formatCount } from "../../../lib/Format";

type RouteSummaryProps = { route: Route; pins: readonly Pin[] };

/** How the doors of a complete route stand. */
export function RouteSummary({ route, pins }: RouteSummaryProps): ReactNode {
  const knocked = pins.filter(({ id }) => route.doneStops.includes(id));
  const counts = countBy(knocked, ({ status }) => status);
  return (
    <Panel>
      <Text role="heading" variant="title">
        {t("routes.complete")}
      </Text>
      {pinStatusSchema.options
        .filter((status) => counts[status] > 0)
        .map((status) => (
          <Fact
            key={status}
            label={t(`common.status.${status}`)}
            value={formatCount(counts[status])}
          />
        ))}
    </Panel>
  );
}
