import type { Territory } from "@hailstep/domain";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "..";
import { useCallMutation } from "../../hooks";
import { t } from "../../i18n";
import { confirm, toast, toastError } from "../../stores";

type TerritoryActionsProps = {
  territory: Territory;
  onDeleted(jobId: string | null): void;
};

/** What can be done with a territory once it is saved. */
export function TerritoryActions({
  territory,
  onDeleted,
}: TerritoryActionsProps): ReactNode {
  const { id: territoryId, workspaceId, name, bounds: show } = territory;
  const navigation = useNavigation();
  const deletion = useCallMutation("deleteTerritory");

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t("territories.delete.title", { name }),
      message: t("territories.delete.message"),
      action: t("common.delete"),
      destructive: true,
    });
    if (!isSure) return;
    const { jobId } = await deletion.mutateAsync({ workspaceId, territoryId });
    toast(t("territories.delete.done"));
    onDeleted(jobId);
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="map-outline"
        label={t("territories.showOnMap")}
        onPress={() =>
          navigation.dispatch(
            StackActions.popTo("Tabs", { screen: "Map", params: { show } }),
          )
        }
      />
      <Button
        kind="destructive"
        icon="delete-outline"
        label={t("territories.delete.action")}
        busy={deletion.isPending}
        onPress={() => remove().catch(toastError)}
      />
    </>
  );
}
