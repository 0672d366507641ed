import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Space } from "../../constants";
import { usePalette } from "../../hooks";
import { t } from "../../i18n";

export function Loading(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={usePalette().chalk}
      style={{ flexGrow: 1, padding: Space.xl }}
    />
  );
}
