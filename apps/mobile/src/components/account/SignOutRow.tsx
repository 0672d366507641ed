import type { ReactNode } from "react";
import { ListRow } from "..";
import { useAccount, useCountUnsent } from "../../hooks";
import { t } from "../../i18n";
import { confirm, toastError, useSession } from "../../stores";

export function SignOutRow(): ReactNode {
  const email = useSession(({ user }) => user?.email);
  const { signOut } = useAccount();
  const countUnsent = useCountUnsent();

  async function askAndSignOut(): Promise<void> {
    const count = await countUnsent();
    const isSure = await confirm({
      title: t("settings.signOut.title"),
      message:
        count > 0
          ? t("settings.signOut.unsent", { count })
          : t("settings.signOut.message"),
      action: t("account.signOut"),
      destructive: true,
    });
    if (isSure) await signOut();
  }

  return (
    <ListRow
      acts
      icon="logout"
      title={t("account.signOut")}
      detail={email}
      onPress={() => askAndSignOut().catch(toastError)}
    />
  );
}
