import { nearestWithin, roofBounds } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { v4 as newId } from "uuid";
import { usePinsIn } from "../../hooks/pins";
import { t } from "../../i18n";
import type { Fix } from "../../lib/Location";
import { describeAccuracy } from "../../lib/pins/Wording";
import { PinRow } from "../../map";
import { Field, Input } from "../forms";
import { ListGroup, Text } from "../layout";
import { OutcomeSheet } from "../visits";

const MAX_NUMBER_LENGTH = 10;

type KnockSheetProps = { position: Fix; onClose(): void };

/** Logs a door where the phone is. Its outcome makes the pin. */
export function KnockSheet({ position, onClose }: KnockSheetProps): ReactNode {
  const navigation = useNavigation();
  const [pinId] = useState(() => newId());
  const [number, setNumber] = useState("");
  const others = usePinsIn(roofBounds(position)).rows.filter(
    ({ id }) => id !== pinId,
  );
  const neighbour =
    others.find(({ doNotKnock }) => doNotKnock) ??
    nearestWithin(others, position, 1);

  return (
    <OutcomeSheet
      pinId={pinId}
      door={{ ...position, address: number.trim() || null }}
      onClose={onClose}
    >
      {neighbour && (
        <ListGroup>
          <PinRow
            pin={neighbour}
            onPress={() => {
              onClose();
              navigation.navigate("Pin", { pinId: neighbour.id });
            }}
          >
            <Text
              variant="label"
              colour={neighbour.doNotKnock ? "bad" : "chalk"}
            >
              {t("map.knock.near")}
            </Text>
          </PinRow>
        </ListGroup>
      )}
      <Field
        label={t("map.knock.number")}
        hint={describeAccuracy(position.accuracy)}
      >
        <Input
          aria-label={t("map.knock.number")}
          inputMode="numeric"
          maxLength={MAX_NUMBER_LENGTH}
          value={number}
          onChangeText={setNumber}
        />
      </Field>
    </OutcomeSheet>
  );
}
