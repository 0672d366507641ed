import type { ReactNode } from "react";
import { ListRow } from "..";
import { useAccount } from "../../hooks";
import { t } from "../../i18n";
import { confirm, toastError, useSession } from "../../stores";

export function SignOutRow(): ReactNode {
  const email = useSession(({ user }) => user?.email);
  const { signOut } = useAccount();

  async function askAndSignOut(): Promise<void> {
    const isSure = await confirm({
      title: t("settings.signOut.title"),
      message: t("settings.signOut.message"),
      action: t("account.signOut"),
      destructive: true,
    });
    if (isSure) await signOut().catch(toastError);
  }

  return (
    <ListRow
      icon="logout"
      title={t("account.signOut")}
      detail={email}
      onPress={askAndSignOut}
    />
  );
}
