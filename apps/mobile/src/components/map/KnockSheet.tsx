import { doorOf, nearestWithin, roofBounds } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { v4 as newId } from "uuid";
import { useHousesIn } from "../../hooks/addresses";
import { usePinsIn } from "../../hooks/pins";
import { t } from "../../i18n";
import { shortDoor } from "../../lib/Format";
import { houseOfDoor } from "../../lib/addresses/Lookup";
import type { Fix } from "../../lib/Location";
import { formatFeet, markName } from "../../lib/pins/Wording";
import { StatusMark, markOf } from "../../map";
import { Input } from "../forms";
import { Row, Stack, Text, Touchable } from "../layout";
import { Icon } from "../media";
import { OutcomeSheet } from "../visits";

const MAX_NUMBER_LENGTH = 10;

type KnockSheetProps = { position: Fix; onClose(): void };

/** Logs a door where the phone is. Unless the house has a pin, that makes one. */
export function KnockSheet({ position, onClose }: KnockSheetProps): ReactNode {
  const navigation = useNavigation();
  const [pinId] = useState(() => newId());
  const [number, setNumber] = useState("");
  const around = roofBounds(position);
  const typed = { ...position, address: number.trim() || null };
  const house = houseOfDoor(useHousesIn(around), typed);
  const { address } = house ?? typed;
  const others = usePinsIn(around).rows.filter(({ id }) => id !== pinId);
  const atAddress = others.filter((pin) => pin.address === address);
  const pinned = house && nearestWithin(atAddress, position, 1);
  const near =
    others.find(({ doNotKnock }) => doNotKnock) ??
    pinned ??
    nearestWithin(others, position, 1);

  return (
    <OutcomeSheet
      title={house ? undefined : t("map.knock.action")}
      hasUnsaved={number !== ""}
      pinId={pinned?.id ?? pinId}
      door={pinned ? doorOf(pinned) : { ...position, address }}
      onClose={onClose}
    >
      {(leave) => (
        <>
          {near && (
            <Touchable
              style={{ justifyContent: "center" }}
              onPress={() =>
                leave(() => navigation.navigate("Pin", { pinId: near.id }))
              }
            >
              <Row>
                <StatusMark mark={markOf(near)} />
                <Text
                  fill
                  variant="label"
                  colour={near.doNotKnock ? "bad" : "chalk"}
                >
                  {t("map.knock.near", {
                    door: shortDoor(near),
                    status: markName(markOf(near)),
                  })}
                </Text>
                <Icon name="chevron-right" colour="muted" />
              </Row>
            </Touchable>
          )}
          <Row>
            <Stack fill gap="xs">
              <Text variant="label">{t("map.knock.number")}</Text>
              {position.accuracy ? (
                <Text variant="caption" colour="muted">
                  {t("map.knock.within", {
                    feet: formatFeet(position.accuracy),
                  })}
                </Text>
              ) : null}
            </Stack>
            <Input
              aria-label={t("map.knock.number")}
              inputMode="numeric"
              maxLength={MAX_NUMBER_LENGTH}
              value={number}
              onChangeText={setNumber}
              style={{ width: "32%" }}
            />
          </Row>
        </>
      )}
    </OutcomeSheet>
  );
}
