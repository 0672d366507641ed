import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Space } from "../../constants";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";
import { Stack, Text } from "../layout";

/** Past a call's time-out. A first pull has none, since a weak signal may yet bring it. */
const PATIENCE_MS = 20_000;

type SpinnerProps = { size?: "small" | "large" };

export function Spinner({ size }: SpinnerProps): ReactNode {
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size={size}
      color={usePalette().chalk}
    />
  );
}

export function Loading(): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack
      gap="l"
      style={{ flexGrow: 1, justifyContent: "center", padding: Space.xl }}
    >
      <Spinner size="large" />
      {isSlow && (
        <Text centred colour="muted">
          {t("common.slow")}
        </Text>
      )}
    </Stack>
  );
}
