import type { ReactNode } from "react";
import { EmptyState, OnceFetched, Screen } from "../components";
import { TerritoryEditor } from "../components/territories/TerritoryEditor";
import { useRow } from "../hooks";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

export function TerritoryScreen({
  navigation,
  route,
}: ScreenProps<"Territory">): ReactNode {
  const territoryId = route.params?.territoryId;
  const { row, isLoading } = useRow("territories", territoryId);
  if (territoryId && !row) {
    return (
      <Screen>
        <OnceFetched table="territories" isLoading={isLoading}>
          <EmptyState
            title={t("territories.gone")}
            message={t("territories.goneHint")}
          />
        </OnceFetched>
      </Screen>
    );
  }
  return (
    <TerritoryEditor
      key={territoryId}
      territory={row}
      onFinished={(jobId) => navigation.popTo("Territories", { jobId })}
    />
  );
}
