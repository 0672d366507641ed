import { useState } from "react";
import type { ReactNode } from "react";
import { Fact, Icon, Panel, Row, Text } from "..";
import { useSyncStatus, useSyncSummary } from "../../hooks";
import { t } from "../../i18n";
import { formatDateTime } from "../../lib/Format";
import { useSession } from "../../stores";
import { CodeForm } from "../account/CodeForm";
import { EmailForm } from "../account/EmailForm";

/** The margins, and the icon. */
const BESIDE_HEADLINE = 110;

/** Signs the same user back in where they are, with all their work in place. */
function SignInAgain(): ReactNode {
  const email = useSession(({ user }) => user?.email ?? "");
  const [sentTo, setSentTo] = useState<string>();
  return sentTo ? (
    <CodeForm email={sentTo} />
  ) : (
    <EmailForm email={email} onSent={setSentTo} />
  );
}

export function SyncPanel(): ReactNode {
  const { syncedAt } = useSyncStatus();
  const { state, icon, tone, headline, advice } = useSyncSummary();
  return (
    <Panel>
      <Row gap="m">
        <Icon name={icon} colour={tone} size={32} />
        <Text fill role="heading" variant="title" beside={BESIDE_HEADLINE}>
          {headline}
        </Text>
      </Row>
      <Text colour="muted">{advice}</Text>
      <Fact
        label={t("sync.lastSync")}
        value={syncedAt ? formatDateTime(syncedAt) : t("sync.never")}
      />
      {state === "signed_out" && <SignInAgain />}
    </Panel>
  );
}
