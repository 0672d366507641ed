import { useNavigation } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { useEffect, useEffectEvent, useState } from "react";
import { useMember, useServices } from "../../hooks";
import { useOpenMessage } from "../../hooks/inbox/useOpenMessage";
import { watchInbox } from "../../lib/firebase/Inbox";
import type { Watch } from "../../lib/firebase/Watching";
import { sendReadMarks } from "../../lib/inbox/ReadMarks";
import { receive, unheardRange } from "../../lib/inbox/Receiving";
import { openStored, useSession } from "../../stores";
import { NO_INBOX, useInboxSetback, useInboxStore } from "../../stores/Inbox";

/** Registers the phone, raises new messages, and opens one that is tapped. */
export function InboxWatcher(): null {
  const { firebase, notifier, store } = useServices();
  const { userId } = useMember();
  const navigation = useNavigation();
  const openMessage = useOpenMessage();
  const [isRead, setIsRead] = useState(false);

  const open = useEffectEvent((id: string) => {
    const message = useInboxStore.getState().messages.find((m) => m.id === id);
    if (message) void openMessage(message);
    else navigation.navigate("Inbox");
  });

  useEffect(() => {
    void openStored(useInboxStore, store).finally(() => setIsRead(true));
  }, [store]);

  useEffect(() => {
    if (!isRead) return;
    notifier.register().catch(noop);
    sendReadMarks(firebase);
    const { retry, stop }: Watch = watchInbox(firebase, unheardRange(userId), {
      onNews(messages) {
        useInboxSetback.setState({ setback: undefined });
        void receive({ notifier }, userId, messages);
      },
      onFailure: (error) =>
        useInboxSetback.setState({ setback: { error, retry } }),
    });
    const stopOpening = notifier.onOpen(open);
    return () => {
      stop();
      stopOpening();
      useInboxSetback.setState({ setback: undefined });
      if (!useSession.getState().user) useInboxStore.setState(NO_INBOX);
    };
  }, [isRead, firebase, notifier, userId]);
  return null;
}
