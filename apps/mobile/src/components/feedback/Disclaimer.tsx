import type { ReactNode } from "react";
import { t } from "../../i18n";
import { disclaimerText } from "../../lib/Disclaimer";
import { Text } from "../layout";
import { Callout } from "./Callout";

export function Disclaimer(): ReactNode {
  return (
    <Callout tone="muted" text={t("common.disclaimer.title")}>
      <Text variant="caption">{disclaimerText()}</Text>
    </Callout>
  );
}
