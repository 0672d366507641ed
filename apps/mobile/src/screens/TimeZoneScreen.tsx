import { compact, uniq } from "es-toolkit";
import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { ListGroup, ListRow, Screen, Spinner, Tag, Text } from "../components";
import { PausedWork } from "../components/company";
import { useCallMutation, useMember, useNow } from "../hooks";
import { t } from "../i18n";
import { TIME_ZONES, formatTimeZone } from "../lib/company/TimeZones";
import { formatTime } from "../lib/Format";
import { confirm, toast, toastError } from "../stores";

export function TimeZoneScreen(): ReactNode {
  const { workspaceId, workspace } = useMember();
  const now = useNow();
  const changing = useCallMutation("changeTimeZone");
  const askedFor = changing.isPending && changing.variables.timeZone;
  const phoneZone = getCalendars()[0]?.timeZone;
  const zones = uniq(compact([...TIME_ZONES, workspace.timeZone, phoneZone]));

  async function change(timeZone: string): Promise<void> {
    const isSure = await confirm({
      title: t("company.timeZone.confirmTitle", {
        zone: formatTimeZone(timeZone),
      }),
      message: t("company.timeZone.confirm"),
      action: t("company.timeZone.action"),
    });
    if (!isSure) return;
    await changing.mutateAsync({ workspaceId, timeZone });
    toast(t("company.paused.recount"));
  }

  return (
    <Screen>
      <PausedWork jobId={changing.data?.jobId} />
      <Text colour="muted">{t("company.timeZone.hint")}</Text>
      <ListGroup>
        {zones.map((zone) => (
          <ListRow
            acts
            key={zone}
            title={formatTimeZone(zone)}
            detail={formatTime(now, zone)}
            trailing={
              zone === askedFor ? (
                <Spinner />
              ) : (
                zone === workspace.timeZone && (
                  <Tag
                    tone="chalk"
                    icon="check"
                    label={t("company.timeZone.inUse")}
                  />
                )
              )
            }
            onPress={() => change(zone).catch(toastError)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
