import type { Invite } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { ListGroup, ListRow, Row, Section, Tag, Text } from "..";
import { t } from "../../i18n";
import { formatDate } from "../../lib/Format";
import { InviteSheet } from "./InviteSheet";

type OpenInvitesProps = { invites: readonly Invite[] };

export function OpenInvites({ invites }: OpenInvitesProps): ReactNode {
  const [opened, setOpened] = useState<Invite | null>(null);
  if (invites.length === 0 && !opened) return null;
  return (
    <Section title={t("team.invites")}>
      <ListGroup>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            icon="email-outline"
            title={invite.email}
            onPress={() => setOpened(invite)}
          >
            <Row wrap>
              {invite.status === "expired" ? (
                <Tag tone="caution" label={t("team.invite.expired")} />
              ) : (
                <Tag tone="chalk" label={t("team.invite.pending")} />
              )}
              <Text variant="caption" colour="muted">
                {t("team.invite.expires", {
                  role: t(`common.role.${invite.role}`),
                  date: formatDate(invite.expiresAt),
                })}
              </Text>
            </Row>
          </ListRow>
        ))}
      </ListGroup>
      {opened && (
        <InviteSheet invite={opened} onClose={() => setOpened(null)} />
      )}
    </Section>
  );
}
