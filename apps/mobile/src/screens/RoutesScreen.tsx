import type { ReactNode } from "react";
import { EmptyState, Screen } from "../components";
import { t } from "../i18n";

export function RoutesScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        title={t("routes.empty.title")}
        message={t("routes.empty.message")}
      />
    </Screen>
  );
}
