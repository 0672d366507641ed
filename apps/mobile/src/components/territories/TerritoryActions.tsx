import { outlineOf } from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { Button } from "..";
import { useCallMutation } from "../../hooks";
import { useShowOnMap } from "../../hooks/map";
import { t } from "../../i18n";
import { confirm, toast, toastError } from "../../stores";
import { PinEveryHouse } from "../addresses";

type TerritoryActionsProps = {
  territory: Territory;
  onDeleted(jobId: string | null): void;
};

/** What can be done with a territory once it is saved. */
export function TerritoryActions({
  territory,
  onDeleted,
}: TerritoryActionsProps): ReactNode {
  const { id: territoryId, workspaceId, name, bounds } = territory;
  const showOnMap = useShowOnMap();
  const area = useMemo(() => outlineOf(territory), [territory]);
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
      <PinEveryHouse area={area} name={name} />
      <Button
        kind="secondary"
        icon="map-outline"
        label={t("territories.showOnMap")}
        onPress={() => showOnMap(bounds)}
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
