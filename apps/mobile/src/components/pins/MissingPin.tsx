import type { ReactNode } from "react";
import { useSyncStatus } from "../../hooks";
import { t } from "../../i18n";
import { EmptyState, OnceFetched } from "../feedback";
import { Screen } from "../layout";

type MissingPinProps = { isLoading: boolean };

export function MissingPin({ isLoading }: MissingPinProps): ReactNode {
  const isOffline = useSyncStatus().connection === "offline";
  return (
    <Screen>
      <OnceFetched table="pins" isLoading={isLoading}>
        <EmptyState
          icon={isOffline ? "cloud-off-outline" : "map-marker-off-outline"}
          title={t("pins.gone.title")}
          message={t(isOffline ? "pins.gone.offline" : "pins.gone.message")}
        />
      </OnceFetched>
    </Screen>
  );
}
