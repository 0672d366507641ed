import type { Area } from "@hailstep/geo";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { ReactNode } from "react";
import { v4 as uuid } from "uuid";
import { Button, JobProgress } from "..";
import { useCallMutation, useJob, useMember } from "../../hooks";
import { t } from "../../i18n";
import { counted } from "../../lib/addresses/Wording";
import { formatCount } from "../../lib/Format";
import { confirm, toast, toastError } from "../../stores";

/** A swath may hold tens of thousands of houses to count. */
const SLOW = { timeoutMs: 60_000 };

type PinEveryHouseProps = {
  area: Area;
  /** The territory's or the storm's, for the list of imports. */
  name?: string;
  onDone?(): void;
  /** Called before it goes to another screen. */
  onLeave?(): void;
};

/** For an admin: counts an area's houses, asks, and pins those that have no pin. */
export function PinEveryHouse({
  area,
  name = "",
  onDone,
  onLeave,
}: PinEveryHouseProps): ReactNode {
  const navigation = useNavigation();
  const { workspaceId, isAdmin } = useMember();
  const counting = useCallMutation("countHouses", SLOW);
  const pinning = useCallMutation("pinHouses", {
    ...SLOW,
    refreshes: ["listImports"],
  });
  const job = useJob(pinning.data?.jobId);

  const isDone = job?.state === "done";
  const end = useEffectEvent(() => {
    toast(counted("addresses.pinAll.done", job?.progress?.done ?? 0));
    pinning.reset();
    onDone?.();
  });
  useEffect(() => void (isDone && end()), [isDone]);

  async function ask(): Promise<void> {
    pinning.reset();
    const { houses, unpinned } = await counting.mutateAsync({
      workspaceId,
      area,
    });
    if (houses === 0) {
      return toast(t("addresses.pinAll.noHouses"), {
        label: t("addresses.imports.title"),
        onPress() {
          onLeave?.();
          navigation.navigate("Imports");
        },
      });
    }
    if (unpinned === 0) return toast(t("addresses.pinAll.allPinned"));
    const isWanted = await confirm({
      title: counted("addresses.pinAll.question", unpinned),
      message: t("addresses.pinAll.message", {
        houses: formatCount(houses),
        pinned: formatCount(houses - unpinned),
      }),
      action: t("addresses.pinAll.action"),
    });
    if (isWanted)
      await pinning.mutateAsync({ workspaceId, importId: uuid(), area, name });
  }

  const start = (): void => void ask().catch(toastError);
  if (!isAdmin) return null;
  if (pinning.data)
    return (
      <JobProgress
        label={t("addresses.pinAll.working")}
        job={job}
        restart={start}
      />
    );
  return (
    <Button
      kind="secondary"
      icon="home-group-plus"
      label={t("addresses.pinAll.title")}
      busy={counting.isPending || pinning.isPending}
      onPress={start}
    />
  );
}
