import type { ReactNode } from "react";
import { EmptyState, Screen } from "../components";
import { t } from "../i18n";

export function StormsScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        title={t("weather.empty.title")}
        message={t("weather.empty.message")}
      />
    </Screen>
  );
}
