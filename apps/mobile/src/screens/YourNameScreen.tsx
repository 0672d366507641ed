import type { ReactNode } from "react";
import { Text } from "../components";
import { NameForm, Welcome } from "../components/account";
import { t } from "../i18n";

export function YourNameScreen(): ReactNode {
  return (
    <Welcome>
      <Text role="heading" variant="title">
        {t("account.name.title")}
      </Text>
      <NameForm action={t("common.continue")} />
    </Welcome>
  );
}
