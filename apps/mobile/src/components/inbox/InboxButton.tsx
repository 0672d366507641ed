import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { IconButton } from "..";
import { useInbox } from "../../hooks/inbox/useInbox";
import { t } from "../../i18n";

/** A bell for a header, there for as long as something is unread. */
export function InboxButton(): ReactNode {
  const navigation = useNavigation();
  const count = useInbox().unread.length;
  if (count === 0) return null;
  return (
    <IconButton
      icon="bell-badge"
      colour="onSlateChalk"
      label={t("inbox.unread", { count })}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
