import type { ReactNode } from "react";
import { EmptyState, Screen } from "../components";
import { t } from "../i18n";

export function DealsScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        title={t("deals.empty.title")}
        message={t("deals.empty.message")}
      />
    </Screen>
  );
}
