import type { Deal } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { compact, orderBy } from "es-toolkit";
import type { ReactNode } from "react";
import { usePinRows } from "../../hooks";
import { t } from "../../i18n";
import { dealNews, wordDetail } from "../../lib/deals/Wording";
import { ListGroup, ListRow, Row, Section } from "../layout";
import { StageTag } from "./StageTag";

function detailOf(deal: Deal): string {
  return compact([wordDetail(deal, "value"), dealNews(deal)]).join(" · ");
}

type PinDealsProps = { pinId: string };

/** Nothing where the pin has no deal. */
export function PinDeals({ pinId }: PinDealsProps): ReactNode {
  const navigation = useNavigation();
  const { rows } = usePinRows("deals", pinId);
  if (rows.length === 0) return null;
  return (
    <Section title={t("common.tabs.Deals")}>
      <ListGroup>
        {orderBy(rows, ["createdAt"], ["desc"]).map((deal) => (
          <ListRow
            key={deal.id}
            title={deal.contactName || t("deals.deal.noName")}
            detail={detailOf(deal)}
            onPress={() =>
              navigation.navigate("Deal", { pinId, dealId: deal.id })
            }
          >
            <Row>
              <StageTag stage={deal.stage} />
            </Row>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
