import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import type { FallbackProps } from "react-error-boundary";
import { t } from "../../i18n";
import { useSettings } from "../../stores";
import { Button } from "../forms";
import { Screen } from "../layout";
import { EmptyState } from "./EmptyState";

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button label={t("common.retry")} onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button
            kind="plain"
            label={t("common.crash.leave")}
            onPress={navigation.goBack}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

type ScreenBoundaryProps = { children: ReactNode };

/** Keeps a crash to its own screen, and draws it anew in a new language. */
export function ScreenBoundary({ children }: ScreenBoundaryProps): ReactNode {
  const language = useSettings((settings) => settings.language);
  return (
    <ErrorBoundary key={language} FallbackComponent={Crashed}>
      {children}
    </ErrorBoundary>
  );
}
