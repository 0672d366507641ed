import type { ReactNode } from "react";
import { Callout, ListGroup, ListRow, Screen, Section } from "../components";
import { PausedWork, RenameForm } from "../components/company";
import { useMember, useTeam } from "../hooks";
import { t } from "../i18n";
import { formatTimeZone } from "../lib/company/TimeZones";
import type { ScreenProps } from "../navigation/Routes";

export function WorkspaceSettingsScreen({
  navigation,
}: ScreenProps<"WorkspaceSettings">): ReactNode {
  const { workspace, role } = useMember();
  const { nameOf } = useTeam();
  const isOwner = role === "owner";
  return (
    <Screen>
      <PausedWork />
      <Section title={t("company.settings.company")}>
        {isOwner && <RenameForm />}
        <ListGroup>
          {!isOwner && (
            <ListRow
              icon="home-roof"
              title={t("company.settings.name")}
              detail={workspace.name}
            />
          )}
          <ListRow
            icon="clock-outline"
            title={t("company.timeZone.title")}
            detail={formatTimeZone(workspace.timeZone)}
            onPress={
              isOwner ? () => navigation.navigate("TimeZone") : undefined
            }
          />
        </ListGroup>
      </Section>
      <Section title={t("company.settings.data")}>
        <ListGroup>
          <ListRow
            icon="database-outline"
            title={t("company.backups.title")}
            detail={t("company.settings.backupsHint")}
            onPress={() => navigation.navigate("Backups")}
          />
          <ListRow
            icon="tray-arrow-up"
            title={t("reports.exports.title")}
            detail={t("company.settings.exportsHint")}
            onPress={() => navigation.navigate("Exports")}
          />
          <ListRow
            icon="history"
            title={t("company.activity.title")}
            detail={t("company.settings.activityHint")}
            onPress={() => navigation.navigate("Activity")}
          />
          <ListRow
            icon="map-marker-off-outline"
            title={t("company.deleted.title")}
            detail={t("company.settings.deletedHint")}
            onPress={() => navigation.navigate("DeletedDoors")}
          />
        </ListGroup>
      </Section>
      <Section title={t("company.settings.ownership")}>
        {!isOwner && (
          <Callout
            tone="muted"
            text={t("company.settings.ownerOnly", {
              name: nameOf(workspace.ownerId),
            })}
          />
        )}
        <ListGroup>
          {isOwner && (
            <>
              <ListRow
                icon="account-switch-outline"
                title={t("company.transfer.title")}
                onPress={() => navigation.navigate("Transfer")}
              />
              <ListRow
                destructive
                icon="delete-outline"
                title={t("company.delete.title")}
                onPress={() => navigation.navigate("DeleteWorkspace")}
              />
            </>
          )}
          <ListRow
            destructive
            icon="account-remove-outline"
            title={t("company.deleteAccount.title")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
