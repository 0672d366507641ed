import { createContext, useContext } from "react";
import type { ReactNode } from "react";
import { ListRow, Row, Tag, Text } from "..";
import { t } from "../../i18n";
import type { Colleague } from "./MemberSheet";

const ICONS = {
  owner: "shield-crown-outline",
  admin: "shield-account-outline",
  rep: "walk",
} as const;

/** By user id, or undefined while on their way. Their arrival redraws no whole row. */
export const EmailsContext = createContext<Record<string, string> | undefined>(
  {},
);

function Email({ userId }: { userId: string }): ReactNode {
  const emails = useContext(EmailsContext);
  // A blank keeps its line, so that no row moves under a thumb.
  const email = emails ? emails[userId] : " ";
  return email ? (
    <Text variant="caption" colour="muted">
      {email}
    </Text>
  ) : null;
}

type MemberRowProps = { person: Colleague; onPress(): void };

export function MemberRow({ person, onPress }: MemberRowProps): ReactNode {
  const { name, role } = person;
  const count = person.territories.length;
  return (
    <ListRow
      icon={ICONS[role]}
      title={person.isMe ? t("team.you", { name }) : name}
      onPress={onPress}
    >
      <Email userId={person.id} />
      <Row wrap gap="xs">
        <Tag
          tone={role === "rep" ? "muted" : "chalk"}
          label={t(`common.role.${role}`)}
        />
        {count > 0 && <Tag label={t("team.territories", { count })} />}
        {count === 0 && role === "rep" && (
          <Tag tone="caution" label={t("team.noTerritory")} />
        )}
      </Row>
    </ListRow>
  );
}
