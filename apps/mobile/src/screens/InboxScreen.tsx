import type { Message } from "@hailstep/domain";
import { compact } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  ButtonRow,
  EmptyState,
  List,
  ListRow,
  ListSetback,
  Loading,
  NotLoaded,
  Row,
  Screen,
  Sheet,
  Tag,
  Text,
} from "../components";
import { AlertSettings } from "../components/inbox";
import { useNow } from "../hooks";
import { useInbox } from "../hooks/inbox/useInbox";
import { useOpenMessage } from "../hooks/inbox/useOpenMessage";
import { t } from "../i18n";
import { isUnreachable } from "../lib/Failure";
import { formatFromNow } from "../lib/Format";
import { wordMessage } from "../lib/inbox/Wording";
import { useSession } from "../stores";
import { useInboxSetback } from "../stores/Inbox";

const ICONS = {
  storm: "weather-hail",
  route_assigned: "map-marker-path",
  territory_assigned: "vector-polygon",
  restore_unfinished: "backup-restore",
} as const;

type MessageRowProps = { message: Message };

function MessageRow({ message }: MessageRowProps): ReactNode {
  const open = useOpenMessage();
  const elsewhere = useSession(({ workspaces, workspaceId }) =>
    workspaces.find(
      ({ id }) => id === message.workspaceId && id !== workspaceId,
    ),
  );
  const when = formatFromNow(message.createdAt, useNow());
  const { title, body } = wordMessage(message.content);
  return (
    <ListRow
      icon={ICONS[message.content.kind]}
      title={title}
      detail={body}
      onPress={() => open(message)}
    >
      <Row wrap>
        {!message.read && <Tag tone="chalk" label={t("inbox.new")} />}
        <Text variant="caption" colour="muted">
          {compact([when, elsewhere?.name]).join(" · ")}
        </Text>
      </Row>
    </ListRow>
  );
}

export function InboxScreen(): ReactNode {
  const { messages, unread, isKnown, markRead } = useInbox();
  // A lack of signal is no news once the phone holds the inbox: the strip tells of it.
  const setback = useInboxSetback(({ setback: last }) =>
    isKnown && isUnreachable(last?.error) ? undefined : last,
  );
  const [isSetting, setIsSetting] = useState(false);
  const none = isKnown ? (
    <EmptyState
      title={t("inbox.empty.title")}
      message={t("inbox.empty.message")}
    />
  ) : (
    <Loading />
  );
  const footer = (
    <ButtonRow>
      <Button
        kind="secondary"
        label={t("inbox.alerts.title")}
        onPress={() => setIsSetting(true)}
      />
      {unread.length > 0 && (
        <Button label={t("inbox.markAll")} onPress={() => markRead(unread)} />
      )}
    </ButtonRow>
  );
  return (
    <>
      <Screen scrolls={messages.length === 0} footer={footer}>
        {messages.length === 0 &&
          (setback ? <NotLoaded setback={setback} /> : none)}
        {messages.length > 0 && (
          <List
            data={messages}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={
              <ListSetback setback={setback} text={t("common.outOfDate")} />
            }
            renderItem={({ item }) => <MessageRow message={item} />}
          />
        )}
      </Screen>
      {isSetting && (
        <Sheet
          title={t("inbox.alerts.title")}
          onClose={() => setIsSetting(false)}
        >
          <AlertSettings />
        </Sheet>
      )}
    </>
  );
}
