import type { Route } from "@hailstep/domain";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { ProgressBar, Row, Stack, Text } from "..";
import { t } from "../../i18n";
import { formatMiles } from "../../lib/Format";

type RouteProgressProps = { route: Route };

export function RouteProgress({ route }: RouteProgressProps): ReactNode {
  const [done, total] = [route.doneStops.length, route.stops.length];
  const skipped = route.skippedStops.length;
  const facts = [
    skipped > 0 && t("routes.skippedShort", { count: skipped }),
    t("routes.straightLine", { miles: formatMiles(route.totalMiles) }),
  ];
  return (
    <Stack gap="xs">
      <Row wrap style={{ justifyContent: "space-between", rowGap: 0 }}>
        <Text variant="strong">{t("common.progress", { done, total })}</Text>
        <Text variant="caption" colour="muted">
          {compact(facts).join(" · ")}
        </Text>
      </Row>
      <ProgressBar
        label={t("routes.progress")}
        share={total > 0 ? done / total : 1}
      />
    </Stack>
  );
}
