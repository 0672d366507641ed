import type { ReactNode } from "react";
import {
  EmptyState,
  FromServer,
  ListGroup,
  ListRow,
  Screen,
  Section,
} from "../components";
import { NewWorkspaceForm, WorkspaceRow } from "../components/account";
import { useWorkspaceList } from "../hooks/useWorkspaceList";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";
import { useSession } from "../stores";

export function WorkspacesScreen({
  navigation,
}: ScreenProps<"Workspaces">): ReactNode {
  const email = useSession(({ user }) => user?.email ?? "");
  return (
    <Screen>
      <FromServer query={useWorkspaceList()}>
        {(workspaces) =>
          workspaces.length === 0 ? (
            <EmptyState
              title={t("account.workspaces.none")}
              message={t("account.workspaces.noneHint")}
            />
          ) : (
            <Section title={t("account.workspaces.yours")}>
              <ListGroup>
                {workspaces.map((workspace) => (
                  <WorkspaceRow key={workspace.id} workspace={workspace} />
                ))}
              </ListGroup>
            </Section>
          )
        }
      </FromServer>
      <NewWorkspaceForm />
      <ListGroup>
        <ListRow
          icon="email-open-outline"
          title={t("account.signIn.haveInvite")}
          onPress={() => navigation.navigate("AcceptInvite")}
        />
        <ListRow
          icon="cog-outline"
          title={t("account.menu.Settings")}
          detail={t("account.workspaces.signedInAs", { email })}
          onPress={() => navigation.navigate("Settings")}
        />
      </ListGroup>
    </Screen>
  );
}
