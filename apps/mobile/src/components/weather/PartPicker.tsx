import type { Area, Bounds } from "@hailstep/geo";
import type { Signal } from "@hailstep/storms";
import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, ButtonRow, Screen } from "..";
import { t } from "../../i18n";
import { shapesFitting } from "../../lib/weather";
import { OutlineEditor } from "../territories";

type PartPickerProps = {
  signals: readonly Signal[];
  bounds: Bounds;
  part: Area | null;
  /** Null takes the whole band. */
  onDone(part: Area | null): void;
};

/** Fills the screen while a part of a swath is drawn. Back leaves it as it was. */
export function PartPicker({
  signals,
  bounds,
  part,
  onDone,
}: PartPickerProps): ReactNode {
  const [drawn, setDrawn] = useState(part);
  usePreventRemove(true, () => onDone(part));
  return (
    <Screen
      scrolls={false}
      footer={
        <ButtonRow>
          <Button
            kind="secondary"
            label={t("weather.split.whole")}
            onPress={() => onDone(null)}
          />
          <Button
            label={t("weather.split.usePart")}
            disabled={!drawn}
            onPress={() => onDone(drawn)}
          />
        </ButtonRow>
      }
    >
      <OutlineEditor
        fit={bounds}
        initial={part}
        shapes={shapesFitting(signals, bounds)}
        onChange={setDrawn}
      />
    </Screen>
  );
}
