import { useNavigation } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { useEffect, useMemo } from "react";
import type { ReactNode } from "react";
import { useMember, useNow, useServices } from "../../hooks";
import { useErrands } from "../../hooks/followUps";
import { useSame } from "../../hooks/useSame";
import { watchReturns } from "../../lib/Foreground";
import { remindersFor } from "../../lib/followUps/Reminders";
import { useReminderState } from "../../stores/Reminders";

/** Keeps the phone's reminders true to the member's own errands. */
export function Reminders(): ReactNode {
  const { reminders, now: clock } = useServices();
  const navigation = useNavigation();
  const { errands, isLoading } = useErrands(useMember().userId);
  const now = useNow();
  const due = useSame(
    useMemo(() => remindersFor(errands, now), [errands, now]),
  );

  useEffect(() => {
    if (isLoading) return;
    const set = (): void =>
      void reminders
        .replace(due, clock())
        .catch(() => false)
        .then((areSet) => useReminderState.setState({ areBlocked: !areSet }));
    set();
    // The user may have gone to the phone's settings to allow them.
    return watchReturns(() => useReminderState.getState().areBlocked && set());
  }, [reminders, clock, due, isLoading]);

  // They name homeowners, so none is left behind for the phone's next user.
  useEffect(
    () => () => void reminders.replace([], clock()).catch(noop),
    [reminders, clock],
  );

  useEffect(
    () =>
      reminders.onOpen(() =>
        navigation.navigate("Tabs", { screen: "FollowUps" }, { pop: true }),
      ),
    [reminders, navigation],
  );
  return null;
}
