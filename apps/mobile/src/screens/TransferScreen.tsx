import type { ReactNode } from "react";
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Loading,
  OnceFetched,
  Screen,
  Text,
} from "../components";
import { useCallMutation, useMember, useRows } from "../hooks";
import { usePeople } from "../hooks/team/usePeople";
import type { Person } from "../hooks/team/usePeople";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";
import { confirm, toast, toastError } from "../stores";

export function TransferScreen({
  navigation,
}: ScreenProps<"Transfer">): ReactNode {
  const { workspaceId } = useMember();
  const admins = usePeople().filter(({ role }) => role === "admin");
  const { isLoading } = useRows("teammates");
  const transferring = useCallMutation("transferOwnership");

  async function transfer({ id: userId, name }: Person): Promise<void> {
    const isSure = await confirm({
      title: t("company.transfer.confirmTitle", { name }),
      message: t("company.transfer.confirm"),
      action: t("company.transfer.action"),
      destructive: true,
    });
    if (!isSure) return;
    await transferring.mutateAsync({ workspaceId, userId });
    toast(t("company.transfer.done", { name }));
    navigation.popTo("WorkspaceSettings");
  }

  if (admins.length === 0) {
    return (
      <Screen>
        <OnceFetched table="teammates" isLoading={isLoading}>
          <EmptyState
            title={t("company.transfer.none")}
            message={t("company.transfer.noneHint")}
          >
            <Button
              label={t("company.transfer.openTeam")}
              onPress={() => navigation.navigate("Team")}
            />
          </EmptyState>
        </OnceFetched>
      </Screen>
    );
  }
  return (
    <Screen>
      <Text colour="muted">{t("company.transfer.hint")}</Text>
      {transferring.isPending ? (
        <Loading />
      ) : (
        <ListGroup>
          {admins.map((admin) => (
            <ListRow
              acts
              key={admin.id}
              icon="account-outline"
              title={admin.name}
              detail={t("common.role.admin")}
              onPress={() => transfer(admin).catch(toastError)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
