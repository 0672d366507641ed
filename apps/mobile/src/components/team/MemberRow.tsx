import type { ReactNode } from "react";
import { ListRow, Row, Tag } from "..";
import { t } from "../../i18n";
import type { Colleague } from "./MemberSheet";

const ICONS = {
  owner: "shield-crown-outline",
  admin: "shield-account-outline",
  rep: "walk",
} as const;

type MemberRowProps = { person: Colleague; onPress(): void };

export function MemberRow({ person, onPress }: MemberRowProps): ReactNode {
  const { name, role } = person;
  const count = person.territories.length;
  return (
    <ListRow
      icon={ICONS[role]}
      title={person.isMe ? t("team.you", { name }) : name}
      detail={person.email}
      onPress={onPress}
    >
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
