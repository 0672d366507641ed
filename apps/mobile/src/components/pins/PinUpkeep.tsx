import { isKeptFrom, mayCorrect } from "@hailstep/domain";
import type { Pin } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { useMember, useNow, usePinRows, useTeam } from "../../hooks";
import { usePinActions } from "../../hooks/pins";
import { t, tCode } from "../../i18n";
import { formatDate } from "../../lib/Format";
import { ListGroup, ListRow, Section, Text } from "../layout";
import { AddressSheet } from "./AddressSheet";

type PinUpkeepProps = { pin: Pin };

/** What is done to the pin itself, as far as this member may. */
export function PinUpkeep({ pin }: PinUpkeepProps): ReactNode {
  const navigation = useNavigation();
  const member = useMember();
  const { nameOf } = useTeam();
  const actions = usePinActions();
  const [isAddressing, setIsAddressing] = useState(false);
  const addressing = t(pin.address ? "pins.address.edit" : "pins.address.add");
  const isTheirs = mayCorrect(member, pin);
  const now = useNow().getTime();
  const { rows: visits } = usePinRows("visits", pin.id);
  const isKept = isKeptFrom(member.membership, visits, now);
  const origin = {
    name: nameOf(pin.createdBy),
    date: formatDate(pin.createdAt),
  };

  return (
    <Section title={t("pins.manage")}>
      <Text variant="caption" colour="muted">
        {t("pins.addedBy", origin)} {!isTheirs && t("pins.notYours")}
        {isTheirs && isKept && tCode("pin_on_record")}
        {isTheirs && !isKept && pin.doNotKnock && tCode("pin_marked")}
      </Text>
      <ListGroup>
        {(isTheirs || !pin.address) && (
          <ListRow
            icon="pencil-outline"
            title={addressing}
            onPress={() => setIsAddressing(true)}
          />
        )}
        {isTheirs && (
          <ListRow
            icon="cursor-move"
            title={t("pins.move.title")}
            onPress={() => navigation.navigate("MovePin", { pinId: pin.id })}
          />
        )}
        {!pin.doNotKnock && (
          <ListRow
            acts
            icon="minus-circle-outline"
            title={t("pins.mark.action")}
            onPress={() => actions.markDoNotKnock(pin.id, pin)}
          />
        )}
        {pin.doNotKnock && member.isAdmin && (
          <ListRow
            acts
            icon="door-open"
            title={t("pins.clear.action")}
            onPress={() => actions.clearDoNotKnock(pin.id)}
          />
        )}
        {isTheirs && !pin.doNotKnock && !isKept && (
          <ListRow
            acts
            destructive
            icon="trash-can-outline"
            title={t("pins.delete.action")}
            onPress={async () =>
              (await actions.remove(pin.id)) && navigation.goBack()
            }
          />
        )}
      </ListGroup>
      {isAddressing && (
        <AddressSheet
          title={addressing}
          pin={pin}
          onClose={() => setIsAddressing(false)}
        />
      )}
    </Section>
  );
}
