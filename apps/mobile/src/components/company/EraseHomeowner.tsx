import type { ReactNode } from "react";
import { Button } from "..";
import { useMember } from "../../hooks";
import { useEraseHomeowner } from "../../hooks/company/useEraseHomeowner";
import { t } from "../../i18n";

type EraseHomeownerProps = { pinId: string };

/** Shown to admins only. */
export function EraseHomeowner({ pinId }: EraseHomeownerProps): ReactNode {
  const { erase, isPending } = useEraseHomeowner(pinId);
  if (!useMember().isAdmin) return null;
  return (
    <Button
      kind="destructive"
      icon="account-remove-outline"
      label={t("company.erase.action")}
      busy={isPending}
      onPress={erase}
    />
  );
}
