import { wantsStormMail } from "@hailstep/domain";
import type { Profile } from "@hailstep/domain";
import { useQuery } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { Button, Callout, Stack, SwitchRow } from "..";
import { useAccount, useServices } from "../../hooks";
import { t } from "../../i18n";
import { toastError, useSession } from "../../stores";

export function AlertSettings(): ReactNode {
  const { notifier } = useServices();
  const { user, workspaces } = useSession();
  const { saveProfile } = useAccount();
  const { data: isAllowed } = useQuery({
    queryKey: ["notifications"],
    queryFn: notifier.register,
    gcTime: 0,
  });
  const save = (fields: Partial<Profile>): void =>
    void saveProfile(fields).catch(toastError);
  if (!user) return null;

  return (
    <Stack gap="m">
      <SwitchRow
        label={t("inbox.alerts.storms")}
        hint={t("inbox.alerts.stormsHint")}
        value={user.stormAlerts}
        onChange={(stormAlerts) => save({ stormAlerts })}
      />
      {user.stormAlerts && (
        <SwitchRow
          label={t("inbox.alerts.mail")}
          hint={t("inbox.alerts.mailHint")}
          value={wantsStormMail(user, workspaces)}
          onChange={(stormMail) => save({ stormMail })}
        />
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
