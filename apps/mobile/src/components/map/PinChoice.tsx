import type { Pin } from "@hailstep/domain";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { PinRow } from "../../map";
import { Tag } from "../feedback";
import { Text } from "../layout";

type PinChoiceProps = {
  pin: Pin;
  /** Null unless pins are being selected. */
  chosen: ReadonlySet<string> | null;
  figure?: string;
  onPress(pin: Pin): void;
};

export function PinChoice(props: PinChoiceProps): ReactNode {
  const { pin, chosen, figure } = props;
  return (
    <PinRow
      pin={pin}
      trailing={
        chosen?.has(pin.id) ? (
          <Tag tone="chalk" icon="check" label={t("map.select.selected")} />
        ) : (
          <Text variant="label" colour="muted">
            {figure}
          </Text>
        )
      }
      acts={chosen !== null}
      onPress={() => props.onPress(pin)}
    />
  );
}
