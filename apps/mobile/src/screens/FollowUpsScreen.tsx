import { MIN_STOPS, agendaOf } from "@hailstep/domain";
import type { Errand } from "@hailstep/domain";
import { uniq } from "es-toolkit";
import { openSettings } from "expo-linking";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Button,
  Callout,
  EmptyState,
  OnceFetched,
  Screen,
} from "../components";
import { ErrandRow, FollowUpSheet } from "../components/followUps";
import { WhoseChoice, WorkList } from "../components/routes";
import { Column, Space } from "../constants";
import { useMember, useNow, useOneAtATime } from "../hooks";
import { useErrands } from "../hooks/followUps";
import { t } from "../i18n";
import { formatAs } from "../lib/Format";
import type { TabProps } from "../navigation/Routes";
import { toastError } from "../stores";
import { useReminderState } from "../stores/Reminders";

export function FollowUpsScreen({
  navigation,
}: TabProps<"FollowUps">): ReactNode {
  const { userId, isAdmin } = useMember();
  const { areBlocked } = useReminderState();
  const [isTeam, setIsTeam] = useState(false);
  const [moving, setMoving] = useState<Errand>();
  const { errands, isLoading } = useErrands(isAdmin && isTeam ? null : userId);
  const now = useNow();
  const taps = useOneAtATime();
  const agenda = useMemo(() => agendaOf(errands, now), [errands, now]);
  const duePinIds = uniq(
    [...agenda.overdue, ...agenda.today]
      .filter(({ kind }) => kind === "followUp")
      .map(({ pinId }) => pinId),
  );

  function routeToday(): void {
    const name = t("followUps.routeName", {
      date: formatAs(now, t("routes.dayInName")),
    });
    navigation.navigate("RouteBuilder", { name, duePinIds });
  }

  function open({ kind, id, pinId }: Errand): void {
    if (kind === "appointment")
      navigation.navigate("Deal", { pinId, dealId: id });
    else navigation.navigate("Pin", { pinId });
  }

  return (
    <Screen
      scrolls={false}
      footer={
        duePinIds.length >= MIN_STOPS && (
          <Button
            icon="map-marker-path"
            label={t("followUps.routeToday")}
            onPress={routeToday}
          />
        )
      }
    >
      {isAdmin && <WhoseChoice isTeam={isTeam} onChange={setIsTeam} />}
      {areBlocked && (
        <View style={[Column, { padding: Space.l, paddingBottom: 0 }]}>
          <Callout tone="caution" text={t("followUps.reminder.blocked")}>
            <Button
              kind="secondary"
              label={t("followUps.reminder.allow")}
              onPress={() => openSettings().catch(toastError)}
            />
          </Callout>
        </View>
      )}
      <WorkList
        groups={(["overdue", "today", "upcoming"] as const).map((day) => ({
          title: t(`followUps.groups.${day}`),
          items: agenda[day],
        }))}
        empty={
          <OnceFetched table="followUps" isLoading={isLoading}>
            <EmptyState
              title={t("followUps.empty.title")}
              message={t("followUps.empty.message")}
            />
          </OnceFetched>
        }
        renderItem={(errand) => (
          <ErrandRow
            errand={errand}
            now={now}
            taps={taps}
            onPress={() => open(errand)}
            onReschedule={() => setMoving(errand)}
          />
        )}
      />
      {moving && (
        <FollowUpSheet
          pinId={moving.pinId}
          followUp={moving}
          onClose={() => setMoving(undefined)}
        />
      )}
    </Screen>
  );
}
