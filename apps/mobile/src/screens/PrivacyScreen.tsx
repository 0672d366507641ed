import { TAKE_BACK_DAYS } from "@hailstep/domain";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { ListGroup, ListRow, Screen, Section, Text } from "../components";
import { t } from "../i18n";
import { openPage } from "../lib/Links";
import type { ScreenProps } from "../navigation/Routes";

const TOPICS = ["you", "location", "homeowners", "storage", "maps"] as const;

export function PrivacyScreen({
  navigation,
}: ScreenProps<"Privacy">): ReactNode {
  const policyUrl: string | undefined =
    Constants.expoConfig?.extra?.privacyPolicyUrl;
  return (
    <Screen>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`company.privacy.${topic}.title`)}>
          <Text>
            {t(`company.privacy.${topic}.text`, { days: TAKE_BACK_DAYS })}
          </Text>
        </Section>
      ))}
      <ListGroup>
        {policyUrl ? (
          <ListRow
            icon="open-in-new"
            title={t("settings.privacyPolicy")}
            onPress={() => openPage(policyUrl)}
          />
        ) : null}
        <ListRow
          icon="open-in-new"
          title={t("company.privacy.googlePrivacy")}
          onPress={() => openPage("https://policies.google.com/privacy")}
        />
        <ListRow
          icon="open-in-new"
          title={t("company.privacy.googleTerms")}
          onPress={() => openPage("https://maps.google.com/help/terms_maps/")}
        />
        <ListRow
          destructive
          icon="account-remove-outline"
          title={t("company.deleteAccount.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </Screen>
  );
}
