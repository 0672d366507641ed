import type { Deal } from "@hailstep/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Space } from "../../constants";
import { dealName, dealNews, wordDetail } from "../../lib/deals/Wording";
import { formatDoor } from "../../lib/Format";
import { Panel, Row, Text } from "../layout";

type CardFaceProps = { deal: Deal; repName: string };

export function CardFace({ deal, repName }: CardFaceProps): ReactNode {
  const news = dealNews(deal);
  return (
    <Panel style={styles.card}>
      <Text variant="strong" numberOfLines={2} style={styles.besideButton}>
        {dealName(deal)}
      </Text>
      {deal.contactName ? (
        <Text
          variant="caption"
          colour="muted"
          numberOfLines={1}
          style={styles.besideButton}
        >
          {formatDoor(deal.door)}
        </Text>
      ) : null}
      {news ? <Text variant="label">{news}</Text> : null}
      <Row wrap style={styles.foot}>
        <Text
          variant="caption"
          colour="muted"
          numberOfLines={1}
          style={styles.rep}
        >
          {repName}
        </Text>
        <Text variant="heading">{wordDetail(deal, "value")}</Text>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: Space.m, gap: 2 },
  besideButton: { marginRight: 36 },
  foot: { rowGap: 0 },
  // In large text the value drops under the name, and leaves it the width.
  rep: { flexGrow: 1, flexBasis: "60%" },
});
