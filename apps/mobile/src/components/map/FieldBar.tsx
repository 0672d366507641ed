import { openSettings } from "expo-linking";
import { useState } from "react";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import type { Fix } from "../../lib/Location";
import { toast, toastError } from "../../stores";
import { Button, IconButton } from "../forms";
import { Row } from "../layout";

type FieldBarProps = {
  locate(): Promise<Fix | null>;
  onSelect(): void;
  onKnock(position: Fix): void;
  onRecentre(position: Fix): void;
};

/** The map's actions, under the thumb and clear of the imagery's credits. */
export function FieldBar(props: FieldBarProps): ReactNode {
  const [isLocating, setIsLocating] = useState(false);

  async function withPosition(act: (position: Fix) => void): Promise<void> {
    setIsLocating(true);
    const position = await props.locate();
    setIsLocating(false);
    if (position) return act(position);
    toast(t("map.noPosition"), {
      label: t("account.menu.Settings"),
      onPress: () => openSettings().catch(toastError),
    });
  }

  return (
    <Row style={{ alignItems: "stretch" }}>
      <IconButton
        raised
        icon="lasso"
        label={t("map.select.start")}
        onPress={props.onSelect}
      />
      <Button
        fill
        icon="door"
        label={t("map.knock.action")}
        busy={isLocating}
        onPress={() => withPosition(props.onKnock)}
      />
      <IconButton
        raised
        icon="crosshairs-gps"
        label={t("map.recentre")}
        disabled={isLocating}
        onPress={() => withPosition(props.onRecentre)}
      />
    </Row>
  );
}
