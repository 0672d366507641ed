import type { Invite } from "@hailstep/domain";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button, Callout, Sheet, Text } from "..";
import { useCallMutation } from "../../hooks";
import { useSendInvites } from "../../hooks/team/useSendInvites";
import { t } from "../../i18n";
import { describeError } from "../../lib/Failure";
import { toast } from "../../stores";

type InviteSheetProps = { invite: Invite; onClose(): void };

export function InviteSheet({ invite, onClose }: InviteSheetProps): ReactNode {
  const { id: inviteId, workspaceId, email, role, language } = invite;
  const send = useSendInvites();
  const revoke = useCallMutation("revokeInvite", { refreshes: ["listTeam"] });
  const resend = useMutation({
    mutationFn: () => send({ emails: [email], role, language }),
    onSuccess: (unsent) => unsent.length === 0 && onClose(),
  });
  const { error } = revoke.submittedAt > resend.submittedAt ? revoke : resend;

  function onSuccess(): void {
    toast(t("team.invite.revoked"));
    onClose();
  }

  return (
    <Sheet title={t("team.invite.single")} onClose={onClose}>
      <Text variant="strong">{email}</Text>
      <Text colour="muted">{t("team.invite.resendHint")}</Text>
      <Callout
        tone="bad"
        text={error ? describeError(error) : resend.data?.[0]?.problem}
      />
      <Button
        label={t("team.invite.resend")}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
      <Button
        kind="destructive"
        label={t("team.invite.revoke")}
        busy={revoke.isPending}
        onPress={() => revoke.mutate({ workspaceId, inviteId }, { onSuccess })}
      />
    </Sheet>
  );
}
