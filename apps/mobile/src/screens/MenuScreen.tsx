import type { ReactNode } from "react";
import { ListGroup, ListRow, Screen, Section } from "../components";
import { useMember } from "../hooks";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";

const PLACES = {
  company: [
    ["Team", "account-group-outline"],
    ["Territories", "vector-polygon"],
    ["Imports", "file-upload-outline"],
    ["EvidenceCases", "folder-text-outline"],
    ["WorkspaceSettings", "domain"],
  ],
  you: [
    ["Inbox", "bell-outline"],
    ["Reports", "chart-bar"],
    ["Sync", "cloud-sync-outline"],
    ["Settings", "cog-outline"],
  ],
} as const;

export function MenuScreen({ navigation }: ScreenProps<"Menu">): ReactNode {
  const { workspaceName, role, isAdmin } = useMember();
  const groups = isAdmin ? (["you", "company"] as const) : (["you"] as const);
  return (
    <Screen>
      <ListGroup>
        <ListRow
          icon="home-roof"
          title={workspaceName}
          detail={t("account.menu.switchWorkspace", {
            role: t(`common.role.${role}`),
          })}
          onPress={() => navigation.navigate("Workspaces")}
        />
      </ListGroup>
      {groups.map((group) => (
        <Section key={group} title={t(`account.menu.${group}`)}>
          <ListGroup>
            {PLACES[group].map(([name, icon]) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`account.menu.${name}`)}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
