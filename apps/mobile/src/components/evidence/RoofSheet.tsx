import { useNavigation } from "@react-navigation/native";
import { orderBy, uniqBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useRows } from "../../hooks";
import { t } from "../../i18n";
import { formatDoor } from "../../lib/Format";
import { Button } from "../forms";
import { ListGroup, ListRow, Sheet, Text } from "../layout";

const OFFERED = 8;

type RoofSheetProps = { onClose(): void };

/** Where a new case starts: the roofs of the latest deals, or any pin by search. */
export function RoofSheet({ onClose }: RoofSheetProps): ReactNode {
  const navigation = useNavigation();
  const latest = orderBy(useRows("deals").rows, ["updatedAt"], ["desc"]);
  const deals = uniqBy(latest, ({ pinId }) => pinId).slice(0, OFFERED);
  return (
    <Sheet title={t("evidence.list.pickRoof")} onClose={onClose}>
      <Text colour="muted">{t("evidence.list.pickHint")}</Text>
      <Button
        kind="secondary"
        icon="magnify"
        label={t("evidence.list.findPin")}
        onPress={() => {
          onClose();
          navigation.navigate("Search");
        }}
      />
      <ListGroup>
        {deals.map(({ pinId, door, contactName }) => (
          <ListRow
            key={pinId}
            icon="home-roof"
            title={formatDoor(door)}
            detail={contactName}
            onPress={() => {
              onClose();
              navigation.navigate("EvidenceCase", { pinId });
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
