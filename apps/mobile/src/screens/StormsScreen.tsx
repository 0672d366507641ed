import type { ReactNode } from "react";
import { EmptyState, Screen } from "../components";
import { t } from "../i18n";

export function StormsScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        title={t("weather.storms.none.title")}
        message={t("weather.storms.none.message")}
      />
    </Screen>
  );
}
