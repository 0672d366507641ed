import { hasStreets } from "@hailstep/domain";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { Choice } from "../..";
import type { Order, RoutePlan } from "../../../hooks/routes";
import { t } from "../../../i18n";
import { formatWalk } from "../../../lib/routes/Wording";

/** About ten feet. */
const LEAST_SAVING_MILES = 0.002;

function shortestLabel({ saving, order }: RoutePlan): string {
  if (saving === null) return t("routes.order.seeking");
  if (saving < LEAST_SAVING_MILES) return t("routes.order.shortest");
  const words = order === "shortest" ? "shortened" : "shorten";
  return t(`routes.order.${words}`, { distance: formatWalk(saving) });
}

type OrderChoiceProps = { plan: RoutePlan; isTimed: boolean };

export function OrderChoice({ plan, isTimed }: OrderChoiceProps): ReactNode {
  const orders = compact<Order | false>([
    "nearest",
    "shortest",
    plan.routes.some(({ stops }) => hasStreets(stops)) && "street",
    isTimed && "given",
  ]);
  return (
    <Choice
      label={t("routes.order.label")}
      hint={plan.order === "street" ? t("routes.order.streetHint") : undefined}
      value={plan.order}
      options={orders.map((value) => ({
        value,
        label:
          value === "shortest"
            ? shortestLabel(plan)
            : t(`routes.order.${value}`),
      }))}
      onChange={plan.setOrder}
    />
  );
}
