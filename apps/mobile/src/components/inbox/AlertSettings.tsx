import { wantsStormMail } from "@hailstep/domain";
import { useMutation, useQuery } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { Button, Callout, Stack, SwitchRow } from "..";
import { useAccount, useServices } from "../../hooks";
import { t } from "../../i18n";
import { describeError } from "../../lib/Failure";
import { useSession } from "../../stores";

export function AlertSettings(): ReactNode {
  const { notifier } = useServices();
  const { user: saved, workspaces } = useSession();
  const { saveProfile } = useAccount();
  const { data: isAllowed } = useQuery({
    queryKey: ["notifications"],
    queryFn: notifier.register,
    gcTime: 0,
  });
  const saving = useMutation({ mutationFn: saveProfile });
  if (!saved) return null;
  // A switch moves at once, and moves back if the server does not take it.
  const user = { ...saved, ...(saving.isPending && saving.variables) };

  return (
    <Stack gap="m">
      <SwitchRow
        label={t("inbox.alerts.storms")}
        hint={t("inbox.alerts.stormsHint")}
        value={user.stormAlerts}
        onChange={(stormAlerts) => saving.mutate({ stormAlerts })}
      />
      {user.stormAlerts && (
        <SwitchRow
          label={t("inbox.alerts.mail")}
          hint={t("inbox.alerts.mailHint")}
          value={wantsStormMail(user, workspaces)}
          onChange={(stormMail) => saving.mutate({ stormMail })}
        />
      )}
      {saving.error && (
        <Callout tone="bad" text={describeError(saving.error)} />
      )}
      {isAllowed === false && (
        <Callout tone="caution" text={t("inbox.alerts.blocked")}>
          <Button
            kind="secondary"
            label={t("inbox.alerts.unblock")}
            onPress={openSettings}
          />
        </Callout>
      )}
    </Stack>
  );
}
