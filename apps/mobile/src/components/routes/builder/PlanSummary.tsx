import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { Row, Text } from "../..";
import type { RoutePlan } from "../../../hooks/routes";
import { t } from "../../../i18n";
import { formatMiles } from "../../../lib/Format";

type PlanSummaryProps = { plan: RoutePlan };

export function PlanSummary({ plan }: PlanSummaryProps): ReactNode {
  const { routes, miles } = plan;
  const count = sumBy(routes, ({ stops }) => stops.length);
  return (
    <Row
      wrap
      style={{
        alignItems: "baseline",
        justifyContent: "space-between",
        rowGap: 0,
      }}
    >
      <Text variant="display">{t("routes.stops", { count })}</Text>
      <Text variant="strong" colour="muted">
        {routes.length > 1 &&
          `${t("routes.count", { count: routes.length })} · `}
        {t("routes.straightLine", { miles: formatMiles(miles) })}
      </Text>
    </Row>
  );
}
