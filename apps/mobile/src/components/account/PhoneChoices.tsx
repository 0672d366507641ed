import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Choice } from "..";
import { useAccount } from "../../hooks";
import { currentLanguage, t } from "../../i18n";
import { toast, useSettings } from "../../stores";
import type { Settings } from "../../stores";

export function PhoneChoices(): ReactNode {
  const settings = useSettings();
  const { saveProfile } = useAccount();

  function chooseLanguage(language: Settings["language"]): void {
    useSettings.setState({ language });
    saveProfile({ language: currentLanguage() }).catch(() =>
      toast(t("settings.mailLanguageKept")),
    );
  }

  return (
    <>
      <Choice
        label={t("settings.theme")}
        options={[
          { value: "system", label: t("settings.automatic") },
          { value: "light", label: t("settings.light") },
          { value: "dark", label: t("settings.dark") },
        ]}
        value={settings.theme}
        onChange={(theme) => useSettings.setState({ theme })}
      />
      <Choice
        label={t("settings.language")}
        hint={t("settings.translation")}
        options={[
          { value: "system", label: t("settings.automatic") },
          { value: "en", label: "English" },
          { value: "es", label: "Español" },
        ]}
        value={settings.language}
        onChange={chooseLanguage}
      />
      {Platform.OS !== "android" && (
        <Choice
          label={t("settings.mapsApp")}
          options={[
            { value: "google", label: "Google Maps" },
            { value: "apple", label: "Apple Maps" },
          ]}
          value={settings.mapsApp}
          onChange={(mapsApp) => useSettings.setState({ mapsApp })}
        />
      )}
    </>
  );
}
