import type { Deal } from "@hailstep/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Space } from "../../constants";
import { t } from "../../i18n";
import { dealName, wordDetail } from "../../lib/deals/Wording";
import { callPhone, navigateTo, textPhone, writeMail } from "../../lib/Links";
import { Panel, Row, Text, Touchable } from "../layout";
import { Icon } from "../media";
import type { IconName } from "../media";
import { StageTag } from "./StageTag";

type ReachProps = {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
};

function Reach({ icon, label, disabled, onPress }: ReachProps): ReactNode {
  const colour = disabled ? "outline" : "chalk";
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.way}
    >
      <Icon name={icon} colour={colour} />
      <Text variant="label" colour={colour}>
        {label}
      </Text>
    </Touchable>
  );
}

type DealSummaryProps = { deal: Deal };

/** Who, how much and how far along, with each way to reach the homeowner. */
export function DealSummary({ deal }: DealSummaryProps): ReactNode {
  const { contactPhone: phone, contactEmail: email } = deal;
  return (
    <Panel>
      <Text variant="title">{dealName(deal)}</Text>
      <Row wrap style={styles.standing}>
        {deal.value !== null && (
          <Text variant="display">{wordDetail(deal, "value")}</Text>
        )}
        <StageTag stage={deal.stage} />
      </Row>
      <Row wrap style={styles.ways}>
        <Reach
          icon="phone-outline"
          label={t("common.call")}
          disabled={!phone}
          onPress={() => callPhone(phone)}
        />
        <Reach
          icon="message-text-outline"
          label={t("deals.deal.text")}
          disabled={!phone}
          onPress={() => textPhone(phone)}
        />
        <Reach
          icon="email-outline"
          label={t("deals.deal.mail")}
          disabled={!email}
          onPress={() => writeMail(email)}
        />
        <Reach
          icon="navigation-variant-outline"
          label={t("common.navigate")}
          onPress={() => navigateTo(deal.door)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  standing: { justifyContent: "space-between" },
  ways: { marginTop: Space.xs },
  way: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
