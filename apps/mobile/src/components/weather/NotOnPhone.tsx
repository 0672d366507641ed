import type { ReactNode } from "react";
import { EmptyState, OnceFetched, Screen } from "..";
import type { Fetching } from "..";
import { t } from "../../i18n";

/** The screen of a signal or a storm that has not been fetched. */
export function NotOnPhone(props: Fetching): ReactNode {
  return (
    <Screen>
      <OnceFetched {...props}>
        <EmptyState
          icon="cloud-off-outline"
          title={t("weather.missing.title")}
          message={t("weather.missing.message")}
        />
      </OnceFetched>
    </Screen>
  );
}
