import type { ReactNode } from "react";
import { Button, EmptyState, Callout, Screen } from "../components";
import { Points, TypedDeletion } from "../components/company";
import { useDeleteAccount } from "../hooks/company/useDeleteAccount";
import { useWorkspaceList } from "../hooks/useWorkspaceList";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";
import { useSession } from "../stores";

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<"DeleteAccount">): ReactNode {
  const { user, workspaceId } = useSession();
  const deleteAccount = useDeleteAccount();
  const owned = (useWorkspaceList().data ?? []).filter(
    ({ role, deletedAt }) => role === "owner" && !deletedAt,
  );

  if (owned.length > 0) {
    const names = owned.map(({ name }) => name).join(", ");
    const isOpen = owned.some(({ id }) => id === workspaceId);
    return (
      <Screen>
        <EmptyState
          icon="home-roof"
          title={t("company.deleteAccount.ownsTitle")}
          message={t("company.deleteAccount.owns", { names })}
        >
          <Button
            label={t(
              isOpen
                ? "account.menu.WorkspaceSettings"
                : "account.workspaces.yours",
            )}
            onPress={() =>
              navigation.popTo(isOpen ? "WorkspaceSettings" : "Workspaces")
            }
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <TypedDeletion
      name={user?.email ?? ""}
      label={t("company.deleteAccount.typeEmail")}
      action={t("company.deleteAccount.title")}
      onDelete={deleteAccount}
    >
      <Callout tone="caution" text={t("company.deleteAccount.warning")} />
      <Points
        points={[
          ["account-remove-outline", t("company.deleteAccount.goes")],
          ["home-roof", t("company.deleteAccount.stays")],
          ["cloud-off-outline", t("company.deleteAccount.unsent")],
        ]}
      />
    </TypedDeletion>
  );
}
