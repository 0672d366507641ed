import type { Deal } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { useMember, useRow, useSave, useTeam } from "../../hooks";
import { t } from "../../i18n";
import { formatDoor } from "../../lib/Format";
import { PinRow } from "../../map";
import { toastError } from "../../stores";
import { ListGroup, ListRow } from "../layout";
import { RepSheet } from "./RepSheet";

type DealLinksProps = { deal: Deal };

/** The deal's roof and its rep, whom an admin can change. */
export function DealLinks({ deal }: DealLinksProps): ReactNode {
  const { pinId, id: dealId } = deal;
  const navigation = useNavigation();
  const { isAdmin } = useMember();
  const { nameOf } = useTeam();
  const { row: pin } = useRow("pins", pinId);
  const save = useSave();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <ListGroup>
      {pin ? (
        <PinRow
          pin={pin}
          onPress={() => navigation.navigate("Pin", { pinId })}
        />
      ) : (
        <ListRow icon="home-roof" title={formatDoor(deal.door)} />
      )}
      <ListRow
        icon="account-outline"
        title={nameOf(deal.assigneeId)}
        detail={t("common.role.rep")}
        onPress={isAdmin ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && (
        <RepSheet
          title={t("deals.deal.reassign")}
          value={deal.assigneeId}
          onChange={(assigneeId) =>
            save("reassignDeal", { pinId, dealId, assigneeId }).catch(
              toastError,
            )
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ListGroup>
  );
}
