import Constants from "expo-constants";
import type { ReactNode } from "react";
import { ListGroup, ListRow, Screen, Section, Text } from "../components";
import { NameForm, PhoneChoices, SignOutRow } from "../components/account";
import { AlertSettings } from "../components/inbox";
import { StorageUsed } from "../components/sync";
import { SourcesAndDisclaimer } from "../components/weather";
import { t } from "../i18n";
import type { ScreenProps } from "../navigation/Routes";
import { toast } from "../stores";

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactNode {
  return (
    <Screen>
      <Section title={t("settings.profile")}>
        <NameForm
          action={t("settings.saveName")}
          onSaved={() => toast(t("common.saved"))}
        />
      </Section>
      <Section title={t("settings.thisPhone")}>
        <PhoneChoices />
      </Section>
      <Section title={t("settings.alerts")}>
        <AlertSettings />
      </Section>
      <Section title={t("settings.storage")}>
        <StorageUsed />
      </Section>
      <Section title={t("settings.account")}>
        <ListGroup>
          <ListRow
            icon="shield-lock-outline"
            title={t("company.privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <SignOutRow />
          <ListRow
            destructive
            icon="account-remove-outline"
            title={t("company.deleteAccount.title")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </ListGroup>
      </Section>
      <Section title={t("settings.sources")}>
        <SourcesAndDisclaimer />
      </Section>
      <Text centred variant="caption" colour="muted">
        Hailstep {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
