import type { ReactNode } from "react";
import { EmptyState, Screen } from "../components";
import { t } from "../i18n";

export function MapScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        title={t("map.empty.title")}
        message={t("map.empty.message")}
      />
    </Screen>
  );
}
