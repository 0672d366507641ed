import type { ReactNode } from "react";
import { EmptyState, Screen } from "../components";
import { t } from "../i18n";

export function FollowUpsScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        title={t("followUps.empty.title")}
        message={t("followUps.empty.message")}
      />
    </Screen>
  );
}
