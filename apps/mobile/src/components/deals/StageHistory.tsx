import type { Deal } from "@hailstep/domain";
import type { ReactNode } from "react";
import { useTeam } from "../../hooks";
import { t } from "../../i18n";
import { formatDateTime } from "../../lib/Format";
import { ListGroup, ListRow, Section } from "../layout";
import { STAGE_LOOKS } from "./StageTag";

type StageHistoryProps = { deal: Deal };

export function StageHistory({ deal }: StageHistoryProps): ReactNode {
  const { nameOf } = useTeam();
  const rows = deal.history.map(({ stage, at, byId }, index) => (
    <ListRow
      key={index}
      icon={STAGE_LOOKS[stage].icon}
      title={t(`common.stage.${stage}`)}
      detail={`${nameOf(byId)} · ${formatDateTime(at)}`}
    />
  ));
  return (
    <Section title={t("deals.deal.history")}>
      <ListGroup>{rows.reverse()}</ListGroup>
    </Section>
  );
}
