import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { Button, EmptyState, Stack } from "..";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";

type OpeningProps = { hasFailed: boolean; onRetry(): void };

/** Fills the screen for the moment that a workspace is read from storage. */
export function Opening({ hasFailed, onRetry }: OpeningProps): ReactNode {
  useEffect(() => {
    if (hasFailed) hideSplash();
  }, [hasFailed]);
  return (
    <Stack fill style={{ backgroundColor: usePalette().ground }}>
      {hasFailed && (
        <EmptyState
          icon="database-alert-outline"
          title={t("sync.unopened.title")}
          message={t("sync.unopened.message")}
        >
          <Button label={t("common.retry")} onPress={onRetry} />
        </EmptyState>
      )}
    </Stack>
  );
}
