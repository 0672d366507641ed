import type { ReactNode } from "react";
import { EmptyState, Loading, Screen } from "..";
import { t } from "../../i18n";

type NotOnPhoneProps = { isLoading: boolean };

/** The screen of a signal or a storm that has not been fetched. */
export function NotOnPhone({ isLoading }: NotOnPhoneProps): ReactNode {
  return (
    <Screen>
      {isLoading ? (
        <Loading />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={t("weather.missing.title")}
          message={t("weather.missing.message")}
        />
      )}
    </Screen>
  );
}
